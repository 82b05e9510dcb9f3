import { once } from 'node:events';
import fs from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { MAX_IMAGE_PIXELS, type FileType } from '@resident/contract/limits';
import sharp, { type Metadata } from 'sharp';
import { runApart } from '../../core/apart';
import { Refusal } from '../../core/errors';
import type { FileStore, Incoming } from '../../core/file-store';
import { inTurn } from '../../core/turns';

sharp.cache(false);

/** Most photos pass through a few lines at a time. One that must be turned is laid out whole on disk, so it is shrunk first. */
const LONGEST_TURNED_EDGE = 4_096;
/** A progressive JPEG or an interlaced PNG is held whole before anything can be done to it. */
const MOST_MEGABYTES_HELD = 54;
const LONGEST_EDGE = 20_000;

/** Prints why it failed, if it did. From a file of `tiles`, a photo is turned without being held in memory. */
const REDRAW = `(sharp, { location, target, png, edge, tiles, orientation }) => (async () => {
  sharp.cache(false);
  sharp.concurrency(1);
  let photo = sharp(location, { failOn: 'truncated' });
  if (edge) photo.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  if (orientation > 1) {
    await photo.withMetadata({ orientation })
      .tiff({ compression: 'none', tile: true, tileWidth: 128, tileHeight: 128 }).toFile(tiles);
    photo = sharp(tiles, { sequentialRead: false, ignoreIcc: true, failOn: 'error' }).autoOrient();
  }
  await (png ? photo.png() : photo.jpeg({ quality: 88, optimiseCoding: false })).toFile(target);
})().catch(console.log)`;

/** A PNG's encoder needs room too. A JPEG is held as two bytes a sample, and subsampling halves its colour. */
function bytesPerPixel({ format, channels, depth, chromaSubsampling }: Metadata): number {
  if (format === 'png') return (channels + 1) * (depth === 'ushort' ? 2 : 1);
  return 2 * (chromaSubsampling?.startsWith('4:2') ? channels - 1 : channels);
}

/** Reads the header only, so a refusal is quick. */
async function inspect(location: string): Promise<Metadata> {
  const found = await sharp(location, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!found) throw new Refusal('unsupported_type');
  const most = found.isProgressive
    ? Math.floor(MOST_MEGABYTES_HELD / bytesPerPixel(found)) * 1e6
    : MAX_IMAGE_PIXELS;
  if (found.width * found.height > most)
    throw new Refusal('too_large', { limit: `${most / 1e6} megapixels` });
  if (Math.max(found.width, found.height) > LONGEST_EDGE)
    throw new Refusal('too_large', { limit: `${LONGEST_EDGE} pixels` });
  return found;
}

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
    const [png, tiles] = [type === 'image/png', `${target}.tiles`];
    const drawer = runApart('sharp', REDRAW, { location, target, png, edge, tiles, orientation });
    const [failure, [exitCode]] = await Promise.all([text(drawer.stdout), once(drawer, 'close')]);
    await fs.rm(tiles, { force: true });
    if (/No space left/.test(failure)) throw new Refusal('disk_full');
    if (failure || exitCode !== 0) throw new Refusal('unsupported_type');
  };
  return inTurn('slow', () => files.receiveFrom(redraw));
}
