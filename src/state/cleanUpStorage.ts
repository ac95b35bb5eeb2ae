import { type Result, SUCCESS } from '../core/result';
import type { Runtime } from './runtime';

/**
 * Deletes older generations and deleted helpers' data, one queue task per step so that taps run
 * in between. No read returns that data, and after a failure the next start resumes.
 */
export async function cleanUpStorage({ queue, services }: Runtime): Promise<Result> {
  const steps = await queue.enqueueTask(() => services.repository.listCleanupSteps());
  if (!steps.ok) return steps;
  for (const step of steps.value) {
    const result = await queue.enqueueTask(step);
    if (!result.ok) return result;
  }
  return SUCCESS;
}
