/**
 * PDFs are read and drawn in a process of their own. A damaged one can keep a parser busy without end, and
 * the libraries take memory that a process never gives back.
 */
import { fork, type ChildProcess } from 'node:child_process';
import { SECOND } from '@resident/contract/time';
import type { Answer, Tasks } from './tasks';

const LONGEST_TASK = 10 * SECOND;
/** The process waits this long for another task. */
const LINGER = 15 * SECOND;

/** The task ran out of time or memory. */
export class TaskStopped extends Error {}

let child: ChildProcess | undefined;
let timer: NodeJS.Timeout | undefined;
let lastTask: Promise<unknown> = Promise.resolve();

function start(): ChildProcess {
  const started = fork(new URL('pdf-process.js', import.meta.url), {
    execArgv: ['--max-semi-space-size=2'],
    serialization: 'advanced',
    // The libraries' warnings quote the file's content.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const forget = (): void => void (child === started && (child = undefined));
  started.on('exit', forget).on('error', forget).unref();
  started.channel?.unref();
  return started;
}

function stopAfter(ms: number): NodeJS.Timeout {
  clearTimeout(timer);
  return (timer = setTimeout(() => {
    child?.kill('SIGKILL');
    child = undefined;
  }, ms));
}

function ask(name: keyof Tasks, input: unknown): Promise<unknown> {
  const working = (child ??= start());
  stopAfter(LONGEST_TASK);
  return new Promise((resolve, reject) => {
    const onAnswer = ({ result, error }: Answer): void => {
      working.off('exit', onExit).off('error', reject);
      stopAfter(LINGER).unref();
      if (error) reject(error);
      else resolve(result);
    };
    const onExit = (code: number | null): void =>
      reject(code === null ? new TaskStopped() : new Error('The PDF process could not run'));
    working.once('message', onAnswer).once('exit', onExit).once('error', reject).send({ name, input });
  });
}

/** Tasks run one at a time. */
export function runPdfTask<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]) {
  const result = lastTask.then(() => ask(name, input));
  lastTask = result.catch(() => undefined);
  return result as ReturnType<Tasks[Name]>;
}
