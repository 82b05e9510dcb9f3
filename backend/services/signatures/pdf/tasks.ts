/** The process that `run-task.ts` starts. It ends when the server stops it, or goes away. */
import { Worker } from 'node:worker_threads';
import type { Receipt } from './draw-receipt';
import { findProblem } from './find-problem';

/** Its font library loads with the first receipt. */
const drawReceipt = async (receipt: Receipt) => (await import('./draw-receipt')).drawReceipt(receipt);

const TASKS = { findProblem, drawReceipt };
export type Tasks = typeof TASKS;

export interface Question {
  name: keyof Tasks;
  input: unknown;
  /** In bytes. Beyond it, the process ends itself. */
  mostMemory: number;
}

export interface Answer {
  result?: unknown;
  error?: Error;
}

// Node's own limits leave out buffers, where compressed data unfolds, and a busy parser lets no timer run here.
const WATCH_MEMORY = `
  const limit = require('node:worker_threads').workerData;
  setInterval(() => process.memoryUsage.rss() > Atomics.load(limit, 0) && process.kill(process.pid, 'SIGKILL'), 20)`;
const limit = new Uint32Array(new SharedArrayBuffer(4)).fill(2 ** 32 - 1);
new Worker(WATCH_MEMORY, { eval: true, workerData: limit }).unref();

process.on('message', ({ name, input, mostMemory }: Question) => {
  Atomics.store(limit, 0, mostMemory);
  TASKS[name](input as never).then(
    (result) => process.send?.({ result }),
    (error: unknown) => process.send?.({ error }),
  );
});
