/** A damaged PDF can keep a parser busy without end, so it is read in a thread that can be stopped. */
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND } from '@resident/contract/time';
import { systemCode } from '../../core/errors';

export type PdfProblem = 'pdf_locked' | 'pdf_unreadable';

const LONGEST_READ = 10 * SECOND;
const MOST_EXTRA_MEMORY = 160 * 1_048_576;
/** The thread waits this long for another file before it gives its memory back. */
const LINGER = 2 * SECOND;
const MOST_REMEMBERED = 1_000;

/** The form checks a file before it is sent; remembering the good ones spares the second reading. */
const readable = new Set<string>();
let reader: Worker | undefined;
let lingering: NodeJS.Timeout | undefined;
let lastRead: Promise<unknown> = Promise.resolve();

function stopReader(): void {
  void reader?.terminate();
  reader = undefined;
}

async function read(location: string): Promise<PdfProblem | null> {
  clearTimeout(lingering);
  reader ??= new Worker(new URL('pdf-reader.js', import.meta.url), {
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  reader.unref();

  // A thread's own limits leave out buffers, which is where compressed data unfolds.
  const ceiling = process.memoryUsage.rss() + MOST_EXTRA_MEMORY;
  const deadline = performance.now() + LONGEST_READ;
  const patience = new AbortController();
  const watch = setInterval(() => {
    if (process.memoryUsage.rss() > ceiling || performance.now() > deadline) patience.abort();
  }, 25);
  try {
    reader.postMessage(location);
    const [problem] = await once(reader, 'message', { signal: patience.signal });
    lingering = setTimeout(stopReader, LINGER).unref();
    return problem as PdfProblem | null;
  } catch (error) {
    stopReader();
    if (systemCode(error) === 'ABORT_ERR') return 'pdf_unreadable';
    throw error;
  } finally {
    clearInterval(watch);
  }
}

/** Why a stored PDF cannot be shown to signers, or null if it can. Files are read one at a time. */
export async function checkPdf(location: string, sha256: string): Promise<PdfProblem | null> {
  if (readable.has(sha256)) return null;
  const result = lastRead.then(() => read(location));
  lastRead = result.catch(() => undefined);
  const problem = await result;
  if (readable.size >= MOST_REMEMBERED) readable.clear();
  if (!problem) readable.add(sha256);
  return problem;
}
