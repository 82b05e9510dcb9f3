import fs from 'node:fs/promises';
import type { Locale } from '@resident/contract/locale';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { Download } from '../../core/http/route';
import { readRequest } from './read-request';
import { storedHash } from './stored-hash';

/** Drawn from the record each time it is asked for, so a failure here cannot touch a signature. */
export async function makeReceipt(call: MemberCall, id: string, locale: Locale): Promise<Download> {
  const request = await readRequest(call, id);
  if (!request.has_receipt) throw new Refusal('no_receipt');

  const { file_path, sha256 } = request;
  const location =
    file_path && (await storedHash(call, file_path)) === sha256 && call.files.locate(file_path);
  const original = location ? { location, size: (await fs.stat(location)).size } : undefined;
  // The PDF and font libraries take 30 MB, and most days nobody asks for a receipt.
  const { drawReceipt } = await import('./receipt/draw-receipt');
  return new Download(await drawReceipt({ request, propertyName: call.property.name, locale, original }));
}
