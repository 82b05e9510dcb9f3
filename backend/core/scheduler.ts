import { MINUTE } from '@resident/contract/time';
import { contextOf, type Job, type Runtime } from './context';
import { logFailure } from './log';

/** A job that fails every second must not fill the log. */
const LOG_AGAIN_AFTER = 5 * MINUTE;

/** Runs each job now and then at its interval. The returned function waits for those under way. */
export function startJobs(runtime: Runtime, jobs: Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();
  const loggedAt = new Map<Job, number>();
  const start = (job: Job): void => {
    if (running.has(job)) return;
    const run = job.run(contextOf(runtime)).then(
      () => loggedAt.delete(job),
      (error: unknown) => {
        if (performance.now() - (loggedAt.get(job) ?? -Infinity) < LOG_AGAIN_AFTER) return;
        loggedAt.set(job, performance.now());
        logFailure(job.name, error);
      },
    );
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
