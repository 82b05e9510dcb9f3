/**
 * PDFs are read and drawn in a process of their own. A damaged one can keep a parser busy without end, and
 * the libraries take memory that a process never gives back.
 */
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { SECOND } from '@resident/contract/time';
import { inTurn, type Urgency } from '../../../core/turns';
import type { Answer, Question, Tasks } from './tasks';

const LONGEST_TASK = 10 * SECOND;
/** Work that nobody has asked for gives up early, and leaves the server within its usual memory. */
const mostMemoryFor = (urgency: Urgency): number => (urgency === 'unhurried' ? 115 : 300) * 1_048_576;
/** The process waits this long for another task. */
const LINGER = 15 * SECOND;

/** The task ran out of time or memory. */
export class TaskStopped extends Error {}

let child: ChildProcess | undefined;
let timer: NodeJS.Timeout | undefined;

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

async function stop(): Promise<void> {
  const leaving = child;
  child = undefined;
  leaving?.ref();
  if (leaving?.kill('SIGKILL')) await once(leaving, 'exit');
}

function stopAfter(ms: number): NodeJS.Timeout {
  clearTimeout(timer);
  return (timer = setTimeout(() => void stop(), ms));
}

function ask(question: Question): Promise<unknown> {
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
    working.once('message', onAnswer).once('exit', onExit).once('error', reject).send(question);
  });
}

export const runPdfTask = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  urgency: Urgency = 'quick',
) =>
  inTurn(urgency, () => ask({ name, input, mostMemory: mostMemoryFor(urgency) }), stop) as ReturnType<
    Tasks[Name]
  >;
