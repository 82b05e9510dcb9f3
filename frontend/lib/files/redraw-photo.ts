import { deviceFiles } from './device-files';
import type { LocalFile } from './types';

/**
 * Gives a photo as PNG or JPEG, within `longestEdge` if one is given. Phones hand over HEIC and WebP too,
 * which the server does not take. Rejects if the file is no picture.
 */
export async function redrawPhoto(photo: LocalFile, longestEdge = Infinity): Promise<LocalFile> {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const source = deviceFiles.lendUri(photo);
  const drawing = ImageManipulator.manipulate(source.uri);
  try {
    let image = await drawing.renderAsync();
    const shrink = longestEdge / Math.max(image.width, image.height);
    if (shrink < 1) {
      const fit = (edge: number): number => Math.max(1, Math.round(edge * shrink));
      drawing.resize({ width: fit(image.width), height: fit(image.height) });
      image.release();
      image = await drawing.renderAsync();
    }
    const format = photo.type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await image.saveAsync({ format, compress: 0.85 }).finally(() => image.release());
    return await deviceFiles.fromUri(uri, photo.name.replace(/\.\w+$/, `.${format}`), `image/${format}`);
  } finally {
    drawing.release();
    source.release();
  }
}
