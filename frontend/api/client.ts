/** The one HTTP client. Calls reject with a `Failure`. */
import type { Tokens } from '@resident/contract/schemas';
import { create, isAxiosError, isCancel, type InternalAxiosRequestConfig } from 'axios';
import { Failure, failureOf, hasCode } from '@/lib/failure';
import { currentLocale } from '@/lib/i18n';
import { device } from '@/lib/platform/device';
import { keystore } from '@/lib/platform/keystore';
import { setOnline } from '@/store/connection';
import { serverAddress, useSession } from '@/store/session';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sent without a token. */
    anonymous?: boolean;
    refreshed?: boolean;
  }
}

export const TIMEOUT_MS = 15_000;

export const client = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

export const apiAddress = (path = ''): string => `${serverAddress()}/api${path}`;

const failureListeners = new Set<(failure: Failure) => void>();

export function onFailure(listener: (failure: Failure) => void): () => void {
  failureListeners.add(listener);
  return () => void failureListeners.delete(listener);
}

/** Tells the rest of the app what a failed call means for it. For calls made around this client too. */
export function reportFailure(failure: Failure): Failure {
  setOnline(!failure.isTransient);
  failureListeners.forEach((listener) => listener(failure));
  return failure;
}

async function exchangeRefreshToken(): Promise<string> {
  const { signInId, refreshKey = device.newKey() } = useSession.getState();
  if (signInId === null) throw new Failure('unauthenticated', { status: 401 });
  useSession.setState({ refreshKey });
  const isCurrent = () => useSession.getState().signInId === signInId;
  try {
    const body = { refresh_token: (await keystore.read('refresh_token')) ?? undefined };
    const headers = { 'Idempotency-Key': refreshKey };
    const { data } = await client.post<Tokens>('/auth/refresh', body, { anonymous: true, headers });
    if (!isCurrent()) throw new Failure('unauthenticated', { status: 401 });
    await keystore.save(data);
    useSession.setState({ refreshKey: undefined });
    return data.token;
  } catch (error) {
    // Only the server's own refusal ends a sign-in; a network failure never does.
    if (hasCode(error, 'unauthenticated') && isCurrent())
      useSession.setState({ signInId: null, refreshKey: undefined });
    throw error;
  }
}

let refreshing: Promise<string> | undefined;

/** A session token, other than the `rejected` one. Callers that need a new one share one refresh. */
export async function sessionToken(rejected?: string): Promise<string> {
  const token = await keystore.read('token');
  if (token && token !== rejected) return token;
  return (refreshing ??= exchangeRefreshToken().finally(() => (refreshing = undefined)));
}

client.interceptors.request.use(async (config) => {
  config.baseURL ??= apiAddress();
  config.headers.set('Accept-Language', currentLocale());
  if (!config.anonymous) config.headers.set('Authorization', `Bearer ${await sessionToken()}`);
  return config;
});

/** A download's refusal arrives as bytes too. */
const asJson = async (data: unknown): Promise<unknown> =>
  data instanceof ArrayBuffer ? new Response(data).json().catch(() => undefined) : data;

async function retryWithNewToken(config: InternalAxiosRequestConfig) {
  await sessionToken(String(config.headers.get('Authorization')).replace('Bearer ', ''));
  return client.request({ ...config, refreshed: true });
}

client.interceptors.response.use(
  (response) => {
    setOnline(true);
    return response;
  },
  async (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
    const { config, response } = error;
    if (!response) throw reportFailure(new Failure(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable'));
    if (response.status === 401 && config && !config.anonymous && !config.refreshed)
      return retryWithNewToken(config);
    throw reportFailure(failureOf(response.status, await asJson(response.data)));
  },
);
