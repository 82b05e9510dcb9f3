import type { SignatureRequestDetail } from '@resident/contract/schemas';
import { useEffect, useState } from 'react';
import { useFileHash, useStoredFile } from '@/api/files';
import { noteOpened } from '@/api/signatures';
import type { LocalFile } from '@/lib/files/types';

/** A request's file, and the hash of the very bytes that are on screen. */
export function usePinnedFile({ id, file_path, sha256: pinned, can_sign }: SignatureRequestDetail) {
  const source = useStoredFile(file_path ?? undefined, { fresh: true });
  const file = source.data?.file;
  const { sha256, progress, failed } = useFileHash(file);
  const [drawn, setDrawn] = useState<LocalFile>();
  const shown = file !== undefined && drawn === file;

  useEffect(() => {
    if (shown && can_sign) noteOpened(id);
  }, [shown, can_sign, id]);

  return {
    source,
    sha256,
    progress,
    hashFailed: failed,
    ready: shown && sha256 !== undefined,
    differs: sha256 !== undefined && sha256 !== pinned,
    onRendered: setDrawn,
  };
}

export type PinnedFile = ReturnType<typeof usePinnedFile>;
