import { DAY, HOUR } from '@resident/contract/time';
import type { Context, Job, MemberCall } from '../../core/context';
import { invalid } from '../../core/errors';
import type { FilePurpose } from '../../core/tables/files';

interface Attachment {
  path: string;
  purpose: FilePurpose;
  /** The input field to blame; `file_path` unless given. */
  field?: string;
  only?: 'pdf' | 'image';
}

/** Binds an upload to a record. Only its uploader can, and only once. */
export async function attachFile({ db, user, property, now }: MemberCall, attachment: Attachment) {
  const { path, purpose, field = 'file_path', only } = attachment;
  const file = await db
    .updateTable('files')
    .set({ purpose, property_id: property.id, sweep_after: null })
    .where('path', '=', path)
    .where('uploaded_by', '=', user.id)
    .where('purpose', 'is', null)
    .where('sweep_after', '>', now.toISOString())
    .returningAll()
    .executeTakeFirstOrThrow(() => invalid(field, 'file_unavailable'));
  const isPdf = file.type === 'application/pdf';
  if (only && isPdf !== (only === 'pdf')) throw invalid(field, isPdf ? 'file_not_image' : 'file_not_pdf');
  return file;
}

/** For files that no record shows any more: unreadable at once, and gone a day later, after any running backup. */
export async function releaseFiles({ db, now }: Context, paths: string[]): Promise<void> {
  await db
    .updateTable('files')
    .set({ purpose: 'released', sweep_after: new Date(now.getTime() + DAY) })
    .where((eb) => eb('path', '=', eb.fn.any(eb.val(paths))))
    .execute();
}

export const sweepFiles: Job = {
  name: 'sweep unused files',
  everyMs: HOUR,
  async run({ db, files, now }) {
    const swept = await db
      .deleteFrom('files')
      .where('sweep_after', '<=', now.toISOString())
      .returning('path')
      .execute();
    for (const { path } of swept) await files.remove(path);
    await files.clearIncoming(HOUR);
  },
};
