/** Moving files to and from the server. A large one may take minutes, so only standing still times out. */
import { MAX_FILE_BYTES } from '@resident/contract/limits';
import type { StoredFile } from '@resident/contract/schemas';
import { MINUTE } from '@resident/contract/time';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { Failure } from '@/lib/failure';
import { deviceFiles } from '@/lib/files/device-files';
import type { Downloaded, LocalFile, OnProgress } from '@/lib/files/types';
import { client, reportFailure, TIMEOUT_MS } from './client';

interface Watch {
  onProgress?: OnProgress;
  signal?: AbortSignal;
}

/** The server redraws photos one at a time, so one that has been sent whole may wait for its turn. */
const PHOTO_WAIT_MS = MINUTE;

async function transfer<Data>(
  request: AxiosRequestConfig,
  { onProgress, signal }: Watch,
  lastWait = TIMEOUT_MS,
) {
  const stop = new AbortController();
  const abort = () => stop.abort();
  let timer = setTimeout(abort, TIMEOUT_MS);
  function moved({ progress }: AxiosProgressEvent): void {
    clearTimeout(timer);
    timer = setTimeout(abort, progress === 1 ? lastWait : TIMEOUT_MS);
    if (progress !== undefined) onProgress?.(progress);
  }
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const watched = request.data ? { onUploadProgress: moved } : { onDownloadProgress: moved };
    return await client.request<Data>({ ...request, ...watched, timeout: 0, signal: stop.signal });
  } catch (error) {
    throw stop.signal.aborted && !signal?.aborted ? reportFailure(new Failure('timeout')) : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

export async function upload(file: LocalFile, watch: Watch = {}): Promise<StoredFile> {
  if (file.size > MAX_FILE_BYTES)
    throw new Failure('too_large', { params: { limit: `${MAX_FILE_BYTES / 1_048_576} MB` } });
  const data = new FormData();
  data.append('file', deviceFiles.formPart(file));
  const headers = { 'Content-Type': 'multipart/form-data' };
  const lastWait = file.type.startsWith('image/') ? PHOTO_WAIT_MS : TIMEOUT_MS;
  return (await transfer<StoredFile>({ method: 'POST', url: '/files', data, headers }, watch, lastWait)).data;
}

function nameIn(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return encoded ? decodeURIComponent(encoded) : (/filename="?([^"]+)/i.exec(disposition)?.[1] ?? 'file');
}

/** Fetches what any API path answers, under the name that the server gives it. */
export async function download(url: string, watch: Watch = {}): Promise<Downloaded> {
  const { data, headers } = await transfer<ArrayBuffer>({ url, responseType: 'arraybuffer' }, watch);
  return {
    name: nameIn(String(headers['content-disposition'])),
    type: String(headers['content-type']).replace(/;.*/, ''),
    bytes: data,
  };
}
