import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { MAX_IMAGE_PIXELS, type FileType } from '@resident/contract/limits';
import sharp, { type Metadata } from 'sharp';
import { runApart } from '../../core/apart';
import { Refusal } from '../../core/errors';
import type { FileStore, Incoming } from '../../core/file-store';

sharp.cache(false);

/** Most photos pass through a few lines at a time. One that must be turned is held whole, so it is shrunk first. */
const LONGEST_TURNED_EDGE = 4_096;
/** A progressive JPEG or an interlaced PNG is held whole before anything can be done to it. */
const MOST_PROGRESSIVE_PIXELS = 25_000_000;
const LONGEST_EDGE = 20_000;

/** Prints why it failed, if it did. */
const REDRAW = `(sharp, { location, target, png, edge }) => {
  sharp.cache(false);
  sharp.concurrency(1);
  const photo = sharp(location, { failOn: 'truncated' }).autoOrient();
  if (edge) photo.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  (png ? photo.png() : photo.jpeg({ quality: 88, optimiseCoding: false })).toFile(target).catch(console.log);
}`;

/** Reads the header only, so a refusal is quick. */
async function inspect(location: string): Promise<Metadata> {
  const found = await sharp(location, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!found) throw new Refusal('unsupported_type');
  const most = found.isProgressive ? MOST_PROGRESSIVE_PIXELS : MAX_IMAGE_PIXELS;
  if (found.width * found.height > most)
    throw new Refusal('too_large', { limit: `${most / 1e6} megapixels` });
  if (Math.max(found.width, found.height) > LONGEST_EDGE)
    throw new Refusal('too_large', { limit: `${LONGEST_EDGE} pixels` });
  return found;
}

/** Photos are decoded one at a time, which bounds memory. */
let lastPhoto: Promise<unknown> = Promise.resolve();

/** Writes a photo again, upright and without its metadata, which may hold where it was taken. */
export async function redrawPhoto(
  files: FileStore,
  location: string,
  type: FileType,
  longestEdge?: number,
): Promise<Incoming> {
  const { orientation = 1 } = await inspect(location);
  const edge = longestEdge ?? (orientation > 1 ? LONGEST_TURNED_EDGE : undefined);
  const redraw = async (target: string): Promise<void> => {
    const drawer = runApart('sharp', REDRAW, { location, target, png: type === 'image/png', edge });
    const [failure, [exitCode]] = await Promise.all([text(drawer.stdout), once(drawer, 'close')]);
    if (/No space left/.test(failure)) throw new Refusal('disk_full');
    if (failure || exitCode !== 0) throw new Refusal('unsupported_type');
  };
  const result = lastPhoto.then(() => files.receiveFrom(redraw));
  lastPhoto = result.catch(() => undefined);
  return result;
}
