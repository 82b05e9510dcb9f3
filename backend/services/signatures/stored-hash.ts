import type { Context } from '../../core/context';
import { systemCode } from '../../core/errors';

/** The hash of a file as it lies on disk now, or null if it is gone. */
export async function storedHash({ files }: Context, path: string | null): Promise<string | null> {
  if (path === null) return null;
  try {
    return await files.hash(path);
  } catch (error) {
    if (systemCode(error) === 'ENOENT') return null;
    throw error;
  }
}
