import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { Locale } from '@resident/contract/locale';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { Download } from '../../core/http/route';
import { runPdfTask } from './pdf/run-task';
import { readRequest } from './read-request';
import { storedHash } from './stored-hash';

/** Drawn from the record each time it is asked for, so a failure here cannot touch a signature. */
export async function makeReceipt(call: MemberCall, id: string, locale: Locale): Promise<Download> {
  const request = await readRequest(call, id);
  if (!request.has_receipt) throw new Refusal('no_receipt');

  const { file_path, sha256 } = request;
  const location =
    file_path && (await storedHash(call, file_path)) === sha256 && call.files.locate(file_path);
  const originalSize = location ? (await fs.stat(location)).size : undefined;
  const propertyName = call.property.name;
  const { title, head, tail } = await runPdfTask('drawReceipt', {
    request,
    propertyName,
    locale,
    originalSize,
  });

  async function* pieces(): AsyncGenerator<Uint8Array> {
    yield head;
    if (location) yield* createReadStream(location);
    yield tail;
  }
  return new Download({
    name: `${title}.pdf`,
    type: 'application/pdf',
    size: head.length + (originalSize ?? 0) + tail.length,
    body: Readable.from(pieces(), { objectMode: false }),
  });
}
