import fs from 'node:fs/promises';
import { filePath } from '@resident/contract/schemas';
import { enter, propertyOf } from '../../core/access';
import type { MemberCall, UserCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { Download } from '../../core/http/route';
import type { FilePurpose } from '../../core/tables/files';
import { mayReadContactPhoto } from '../contact/may-read-photo';
import { mayReadDocumentFile } from '../documents/may-read-file';
import { mayReadSignedFile } from '../signatures/may-read-file';

/** A file is readable by exactly those who may see what it is attached to. */
const READERS: Record<FilePurpose, (call: MemberCall, path: string) => boolean | Promise<boolean>> = {
  invoice: (call) => call.can('view_invoices'),
  report: (call) => call.can('view_accounts'),
  post: (call) => call.can('take_part'),
  contact: mayReadContactPhoto,
  document: async (call, path) => (await mayReadDocumentFile(call, path)) || mayReadSignedFile(call, path),
};

export async function readFile(call: UserCall, path: string): Promise<Download> {
  if (!filePath.safeParse(path).success) throw notFound();
  const file = await call.db
    .selectFrom('files')
    .selectAll()
    .where('path', '=', path)
    .executeTakeFirstOrThrow(notFound);
  const { purpose, property_id: propertyId } = file;
  const mayRead =
    purpose && propertyId
      ? purpose !== 'released' &&
        (await READERS[purpose](await enter(call, propertyOf('properties', propertyId), 'take_part'), path))
      : file.uploaded_by === call.user.id;
  if (!mayRead) throw notFound();

  const handle = await fs.open(call.files.locate(path));
  const { size } = await handle.stat();
  return new Download({ name: file.name, type: file.type, size, body: handle.createReadStream() });
}
