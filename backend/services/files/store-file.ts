import { FILE_TYPES, type FileType } from '@resident/contract/limits';
import type { StoredFile } from '@resident/contract/schemas';
import { oneLine } from '@resident/contract/text';
import { DAY } from '@resident/contract/time';
import { fileTypeFromFile } from 'file-type';
import type { Context, UserCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import type { Incoming } from '../../core/file-store';
import { redrawPhoto } from './redraw-photo';

const MOST_UNATTACHED = 200;
const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

export interface Upload extends Incoming {
  name: string;
  type: FileType;
}

/** The extension follows the bytes, whatever the file was called. */
function nameFor(given: string, type: FileType): string {
  const stem = oneLine(given.normalize('NFC'))
    .replace(/\.(pdf|jpe?g|png)$/i, '')
    .slice(0, 150)
    .toWellFormed();
  return `${stem || 'file'}.${EXTENSIONS[type]}`;
}

/** Takes in a file's bytes. Slow, so it belongs before the transaction. */
export async function receiveFile(
  { files }: Context,
  name: string,
  bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<Upload> {
  const incoming = await files.receive(bytes);
  const detected = await fileTypeFromFile(incoming.location).catch(() => undefined);
  const type = FILE_TYPES.find((allowed) => allowed === detected?.mime);
  if (type === 'application/pdf') return { ...incoming, type, name: nameFor(name, type) };
  try {
    if (!type) throw new Refusal('unsupported_type');
    return {
      ...(await redrawPhoto(files, incoming.location, type)),
      type,
      name: nameFor(name, type),
    };
  } finally {
    await files.discard(incoming);
  }
}

/** Makes a received file the caller's own, until it is attached or swept. */
export async function storeFile({ db, files, user, now }: UserCall, upload: Upload): Promise<StoredFile> {
  const { waiting } = await db
    .selectFrom('files')
    .select((eb) => eb.fn.countAll<number>().as('waiting'))
    .where('uploaded_by', '=', user.id)
    .where('purpose', 'is', null)
    .executeTakeFirstOrThrow();
  if (waiting >= MOST_UNATTACHED) {
    await files.discard(upload);
    throw new Refusal('rate_limited');
  }

  const { path, sha256, name, type, size } = upload;
  await db
    .insertInto('files')
    .values({
      path,
      sha256,
      name,
      type,
      size,
      uploaded_by: user.id,
      created_at: now,
      sweep_after: new Date(now.getTime() + DAY),
    })
    .execute();
  await files.keep(upload);
  return { file_path: path, sha256, name, type, size };
}
