import { MAX_POST_IMAGE_EDGE } from '@resident/contract/posts';
import sharp from 'sharp';
import type { MemberCall } from '../../core/context';
import { attachFile, releaseFiles } from '../files/attach-file';
import { redrawPhoto } from '../files/redraw-photo';
import { storeFile, type Upload } from '../files/store-file';

/** Smaller copies, by the path of the upload that each stands in for. */
export type ShrunkImages = Map<string, Upload>;

/** The app shrinks images before sending them; other clients may not. Slow, so it belongs before the transaction. */
export async function shrinkImages(call: MemberCall, paths: string[] = []): Promise<ShrunkImages> {
  const { db, files, user, now } = call;
  const shrunk: ShrunkImages = new Map();
  if (paths.length === 0) return shrunk;
  const uploads = await db
    .selectFrom('files')
    .select(['path', 'name', 'type'])
    .where((eb) => eb('path', '=', eb.fn.any(eb.val(paths))))
    .where('uploaded_by', '=', user.id)
    .where('purpose', 'is', null)
    .where('sweep_after', '>', now.toISOString())
    .where('type', '<>', 'application/pdf')
    .execute();
  for (const { path, name, type } of uploads) {
    const { width, height } = await sharp(files.locate(path)).metadata();
    if (Math.max(width, height) <= MAX_POST_IMAGE_EDGE) continue;
    const smaller = await redrawPhoto(files, files.locate(path), type, MAX_POST_IMAGE_EDGE);
    shrunk.set(path, { ...smaller, name, type });
  }
  return shrunk;
}

/** Gives the paths that the post keeps, in the order chosen. */
export async function attachImages(call: MemberCall, paths: string[], shrunk: ShrunkImages) {
  const attach = (path: string) =>
    attachFile(call, { path, purpose: 'post', field: 'image_paths', only: 'image' });
  // All are claimed before a copy is stored, so a refusal leaves none behind. In one order, so two posts cannot deadlock.
  for (const path of [...paths].sort()) await attach(path);
  for (const [original, copy] of shrunk) {
    await storeFile(call, copy);
    await attach(copy.path);
    await releaseFiles(call, [original]);
  }
  return paths.map((path) => shrunk.get(path)?.path ?? path);
}
