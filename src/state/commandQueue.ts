export interface CommandQueue {
  /** Runs `task` after every earlier task has settled. A task must not await a task that it enqueues. */
  enqueueTask<T>(task: () => Promise<T>): Promise<T>;
  /** Resolves once no task is running or waiting. */
  waitUntilIdle(): Promise<void>;
}

export function createCommandQueue(): CommandQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    // The caller receives the rejection; later tasks still run.
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function waitUntilIdle(): Promise<void> {
    let awaitedTask: Promise<unknown>;
    do {
      awaitedTask = lastTask;
      await awaitedTask;
    } while (awaitedTask !== lastTask);
  }

  return { enqueueTask, waitUntilIdle };
}
