/** Can signers open a PDF? Finding out starts a process, so it is done ahead of time, and once for each file. */
import { SECOND } from '@resident/contract/time';
import { sql } from 'kysely';
import type { Context, Job } from '../../core/context';
import type { PdfCheck } from '../../core/tables/files';
import type { Urgency } from '../../core/turns';
import type { PdfProblem } from './pdf/find-problem';
import { runPdfTask, TaskStopped } from './pdf/run-task';
import { storedHash } from './stored-hash';

async function inspect({ files }: Context, path: string, urgency: Urgency): Promise<PdfCheck> {
  try {
    return (await runPdfTask('findProblem', files.locate(path), urgency)) ?? 'readable';
  } catch (error) {
    if (error instanceof TaskStopped) return 'undecided';
    throw error;
  }
}

const record = ({ db }: Context, path: string, pdf_check: PdfCheck) =>
  db.updateTable('files').set({ pdf_check }).where('path', '=', path).execute();

/** Why a stored PDF cannot be shown to signers, or null if it can. */
export async function checkPdf(context: Context, path: string): Promise<PdfProblem | null> {
  const file = await context.db
    .selectFrom('files')
    .select(['sha256', 'pdf_check'])
    .where('path', '=', path)
    .executeTakeFirstOrThrow();
  if ((await storedHash(context, path)) !== file.sha256) return 'pdf_unreadable';
  let check = file.pdf_check ?? 'undecided';
  if (check === 'undecided') await record(context, path, (check = await inspect(context, path, 'quick')));
  if (check === 'readable') return null;
  return check === 'undecided' ? 'pdf_unreadable' : check;
}

const MOST_IN_A_RUN = 10;

export const checkNewPdfs: Job = {
  name: 'check new PDFs',
  everyMs: SECOND,
  async run(context) {
    const unchecked = await context.db
      .selectFrom('files')
      .select(['path', 'sha256'])
      .where(sql<boolean>`purpose = 'document' and type = 'application/pdf' and pdf_check is null`)
      .orderBy('created_at', 'desc')
      .limit(sql.lit(MOST_IN_A_RUN))
      .execute();
    // A server that is stopping waits for the run.
    const until = performance.now() + SECOND;
    for (const { path, sha256 } of unchecked) {
      if (performance.now() > until) return;
      const isWhole = (await storedHash(context, path)) === sha256;
      await record(context, path, isWhole ? await inspect(context, path, 'unhurried') : 'undecided');
    }
  },
};
