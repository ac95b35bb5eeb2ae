import type { Runtime } from './runtime';

/**
 * Deletes older generations and deleted helpers' data, one queue task per step so that taps run
 * in between. A failure is not shown: no read returns that data, and the next start resumes.
 */
export async function cleanUpStorage({ queue, services }: Runtime): Promise<void> {
  const steps = await queue.enqueueTask(() => services.repository.listCleanupSteps());
  if (!steps.ok) return;
  for (const step of steps.value) {
    const result = await queue.enqueueTask(step);
    if (!result.ok) return;
  }
}
