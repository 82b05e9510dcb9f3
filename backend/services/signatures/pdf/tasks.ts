/** The process that `run-task.ts` starts. It ends when the server stops it, or goes away. */
import { Worker } from 'node:worker_threads';
import { drawReceipt } from './draw-receipt';
import { findProblem } from './find-problem';

const MOST_MEMORY = 300 * 1_048_576;

const TASKS = { findProblem, drawReceipt };
export type Tasks = typeof TASKS;

export interface Answer {
  result?: unknown;
  error?: Error;
}

// Node's own limits leave out buffers, where compressed data unfolds, and a busy parser lets no timer run here.
const watchMemory = `setInterval(() => process.memoryUsage.rss() > ${MOST_MEMORY} && process.kill(process.pid, 'SIGKILL'), 20)`;
new Worker(watchMemory, { eval: true }).unref();

process.on('message', ({ name, input }: { name: keyof Tasks; input: never }) => {
  TASKS[name](input).then(
    (result) => process.send?.({ result }),
    (error: unknown) => process.send?.({ error }),
  );
});
