import { FILE_TYPES } from '@resident/contract/limits';
import type { StoredFile } from '@resident/contract/schemas';
import { MINUTE } from '@resident/contract/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { fileKey } from '@/api/files';
import { upload } from '@/api/transfer';
import { Failure, isTransient } from '@/lib/failure';
import { photoPickers } from '@/lib/files/photo-pickers';
import { pickFiles } from '@/lib/files/pick-files';
import { redrawPhoto } from '@/lib/files/redraw-photo';
import type { LocalFile, PhotoSource } from '@/lib/files/types';
import { useProperty } from '@/lib/property';

export type Accept = 'any' | 'pdf' | 'image';
export type AttachSource = PhotoSource | 'files';

const TYPES: Record<Accept, readonly string[]> = {
  any: FILE_TYPES,
  pdf: ['application/pdf'],
  image: FILE_TYPES.filter((type) => type !== 'application/pdf'),
};

interface Options {
  accept: Accept;
  /** How many more files there is room for. */
  room: number;
  longestEdge?: number;
  /** Told when sending begins and ends. */
  onBusy(busy: boolean): void;
  onUploaded(stored: StoredFile): void;
}

interface State {
  sending?: { name: string; progress: number };
  denied?: PhotoSource;
  error?: unknown;
  /** More were chosen than there is room for. */
  leftOut?: boolean;
  /** What a lost connection left unsent. */
  unsent?: LocalFile[];
}

/** Choosing files and uploading them, one after the other. */
export function useAttach({ accept, room, longestEdge, onBusy, onUploaded }: Options) {
  const queries = useQueryClient();
  const propertyId = useProperty().id;
  const [state, setState] = useState<State>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function ready(file: LocalFile): Promise<LocalFile> {
    const usable = TYPES.image.includes(file.type) && !longestEdge;
    if (usable || !file.type.startsWith('image/')) return file;
    return redrawPhoto(file, longestEdge).catch(() => Promise.reject(new Failure('unsupported_type')));
  }

  async function sendOne(chosen: LocalFile, signal: AbortSignal): Promise<void> {
    const onProgress = (progress: number) => {
      if (running.current?.signal === signal) setState({ sending: { name: chosen.name, progress } });
    };
    onProgress(0);
    const file = await ready(chosen);
    const stored = await upload(file, { signal, onProgress });
    if (!TYPES[accept].includes(stored.type))
      throw new Failure(accept === 'pdf' ? 'file_not_pdf' : 'file_not_image');
    // Showing it needs no download.
    const queryKey = fileKey(propertyId, stored.file_path);
    queries.setQueryDefaults(queryKey, { gcTime: MINUTE, meta: { unsaved: true } });
    queries.setQueryData(queryKey, { file: { ...file, name: stored.name, type: stored.type } });
    onUploaded(stored);
  }

  async function send(files: LocalFile[]): Promise<void> {
    const { signal } = (running.current = new AbortController());
    const unsent = files.slice(0, room);
    let outcome: State = { leftOut: files.length > room };
    onBusy(true);
    try {
      for (; unsent[0]; unsent.shift()) await sendOne(unsent[0], signal);
    } catch (error) {
      outcome = signal.aborted ? {} : { error, unsent: isTransient(error) ? unsent : undefined };
    }
    running.current = undefined;
    onBusy(false);
    setState(outcome);
  }

  async function choose(source: AttachSource): Promise<void> {
    try {
      const files = await (source === 'files'
        ? pickFiles(TYPES[accept], room > 1)
        : photoPickers.pickPhotos(source, room));
      if (!files) setState({ denied: source as PhotoSource });
      else if (files.length > 0) await send(files);
    } catch {
      setState({ error: new Failure('file_unavailable') });
    }
  }

  return {
    ...state,
    choose: (source: AttachSource) => void choose(source),
    retry: () => void send(state.unsent ?? []),
    cancel: () => running.current?.abort(),
  };
}
