import type { PdfProblem } from './pdf/find-problem';
import { runPdfTask, TaskStopped } from './pdf/run-task';

const MOST_REMEMBERED = 1_000;

/** The form checks a file before it is sent; remembering the good ones spares the second reading. */
const readable = new Set<string>();

/** Why a stored PDF cannot be shown to signers, or null if it can. */
export async function checkPdf(location: string, sha256: string): Promise<PdfProblem | null> {
  if (readable.has(sha256)) return null;
  const problem = await runPdfTask('findProblem', location).catch((error: unknown) => {
    if (error instanceof TaskStopped) return 'pdf_unreadable' as const;
    throw error;
  });
  if (readable.size >= MOST_REMEMBERED) readable.clear();
  if (!problem) readable.add(sha256);
  return problem;
}
