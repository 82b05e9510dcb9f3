import { contextOf, type Job, type Runtime } from './context';
import { logFailure } from './log';

/** Runs each job now and then at its interval. The returned function waits for those under way. */
export function startJobs(runtime: Runtime, jobs: Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();
  const start = (job: Job): void => {
    if (running.has(job)) return;
    const run = job.run(contextOf(runtime)).catch((error: unknown) => logFailure(job.name, error));
    running.set(
      job,
      run.finally(() => running.delete(job)),
    );
  };
  jobs.forEach(start);
  const timers = jobs.map((job) => setInterval(start, job.everyMs, job));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
