import { MINUTE } from '@resident/contract/time';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { deviceFiles } from '@/lib/files/device-files';
import { hashFile } from '@/lib/files/hash-file';
import type { LocalFile, Owner } from '@/lib/files/types';
import { useProperty } from '@/lib/property';
import { openFile, type OpenFile } from './open-file';
import { download } from './transfer';

export function useOwner(): Owner {
  const { id, user } = useProperty();
  return { userId: user.id, propertyId: id };
}

/** Not under the property's key, since a write must not start every download again. */
export const fileKey = (propertyId: string, path: string | undefined, slot = path, fresh = false) =>
  ['file', propertyId, path, slot, fresh] as const;

export const savedFilesKey = (propertyId: string) => [propertyId, 'saved-files'] as const;

export interface FileSource {
  data: OpenFile | undefined;
  error: unknown;
  /** Of the download, from 0 to 1. */
  progress: number;
  refetch(): unknown;
}

interface Options {
  /** Downloads again at each opening, and uses the saved copy only offline. */
  fresh?: boolean;
  /** What the copy is saved as, where later files take the same place. The path, unless given. */
  slot?: string;
}

/** The same copy stays the same object, so that reading it again does not draw it again. */
function keepSameCopy(earlier: unknown, next: unknown): unknown {
  const [before, after] = [earlier, next] as [OpenFile | undefined, OpenFile];
  return before?.savedAt && before.savedAt === after.savedAt ? { ...after, file: before.file } : next;
}

/** A file from the server, which is saved on the device for offline use. */
export function useStoredFile(
  path: string | undefined,
  { fresh = false, slot = path }: Options = {},
): FileSource {
  const owner = useOwner();
  const queries = useQueryClient();
  const [moving, setMoving] = useState({ path, done: 0 });
  const { data, error, refetch } = useQuery<OpenFile>({
    queryKey: fileKey(owner.propertyId, path, slot, fresh),
    queryFn:
      path && slot
        ? async ({ signal }) => {
            const onProgress = (done: number) => setMoving({ path, done });
            const opened = await openFile({ owner, slot, path, fresh, signal, onProgress });
            void queries.invalidateQueries({ queryKey: savedFilesKey(owner.propertyId) });
            return opened;
          }
        : skipToken,
    staleTime: ({ state }) => (state.data?.outdated ? 0 : Infinity),
    gcTime: fresh ? 0 : MINUTE,
    structuralSharing: keepSameCopy,
    meta: { unsaved: true },
  });
  return { data, error, refetch, progress: moving.path === path ? moving.done : 0 };
}

interface Hashing {
  sha256?: string;
  progress: number;
  failed?: boolean;
}

/** The SHA-256 of these very bytes. */
export function useFileHash(file: LocalFile | undefined): Hashing {
  const [state, setState] = useState<{ file: LocalFile; hashing: Hashing }>();
  useEffect(() => {
    if (!file) return;
    const stop = new AbortController();
    const report = (hashing: Hashing) => void (stop.signal.aborted || setState({ file, hashing }));
    hashFile(file, (progress) => report({ progress }), stop.signal).then(
      (sha256) => report({ sha256, progress: 1 }),
      () => report({ progress: 0, failed: true }),
    );
    return () => stop.abort();
  }, [file]);
  return state && state.file === file ? state.hashing : { progress: 0 };
}

/** Hands over a file at hand, or what an API path answers. */
export const useShare = () =>
  useMutation({
    mutationFn: async (what: LocalFile | string) =>
      deviceFiles.share(typeof what === 'string' ? deviceFiles.hold(await download(what)) : what),
  });
