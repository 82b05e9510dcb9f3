import querystring from 'node:querystring';
import { MAX_FILE_BYTES } from '@resident/contract/limits';
import type { FastifyRequest } from 'fastify';
import type { UserCall } from '../../core/context';
import { invalid, Refusal, systemCode } from '../../core/errors';
import { noteSpent } from '../../core/memory';
import { receiveFile, type Upload } from './store-file';

/** Room for the multipart framing around the largest file. */
const FRAMING_BYTES = 64 * 1024;

const tooLarge = (): Refusal => new Refusal('too_large', { limit: `${MAX_FILE_BYTES / 1_048_576} MB` });

/** React Native percent-encodes the whole name, and browsers its quotation marks. A lone % is only that. */
const decodeName = (name = ''): string =>
  name.replace(/(%[0-9a-f]{2})+/gi, (escapes) => querystring.unescape(escapes));

/** Anyone can sign in with any address, so only members of some property may fill the disk. */
async function requireAnyMembership({ db, user }: UserCall): Promise<void> {
  await db
    .selectFrom('memberships')
    .select('id')
    .where('user_id', '=', user.id)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
}

export async function receiveUpload(call: UserCall, request: FastifyRequest): Promise<Upload> {
  await requireAnyMembership(call);
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + FRAMING_BYTES) throw tooLarge();
  const limits = { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 5, fieldSize: 1024 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw invalid('file', 'required');

  async function* withinLimit(file: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    let size = 0;
    try {
      for await (const chunk of file) {
        size += chunk.length;
        if (size > MAX_FILE_BYTES) break;
        yield chunk;
        noteSpent(chunk);
      }
    } catch (error) {
      throw invalid('file', systemCode(error) === 'ECONNRESET' ? 'file_unavailable' : 'malformed');
    }
    if (size > MAX_FILE_BYTES) throw tooLarge();
  }
  try {
    return await receiveFile(call, decodeName(part.filename), withinLimit(part.file));
  } finally {
    // A browser reads no answer until it has sent everything.
    request.raw.unpipe().resume();
  }
}
