import type { Role } from '@resident/contract/roles';
import type { Health, Tokens } from '@resident/contract/schemas';
import { useQuery } from '@tanstack/react-query';
import { Failure } from '@/lib/failure';
import { currentLocale } from '@/lib/i18n';
import { device } from '@/lib/platform/device';
import { keystore } from '@/lib/platform/keystore';
import { useSession } from '@/store/session';
import { client, sessionToken } from './client';
import { useWrite } from './use-write';

const anonymous = { anonymous: true };

export const checkHealth = async (baseURL?: string): Promise<Health> =>
  (await client.get<Health>('/health', { ...anonymous, baseURL })).data;

export const useHealth = (server: string | undefined) =>
  useQuery({ queryKey: ['health', server], queryFn: () => checkHealth(), enabled: Boolean(server) });

let revoking: Promise<void> | undefined;

async function revoke(): Promise<void> {
  const body = { refresh_token: (await keystore.read('refresh_token')) ?? undefined };
  await client.post('/auth/sign-out', body, anonymous);
  await keystore.clear();
  useSession.setState({ revokePending: false });
}

/** Tells the server of a sign-out that it has not heard of. */
export async function finishSignOut(): Promise<void> {
  if (useSession.getState().revokePending)
    await (revoking ??= revoke().finally(() => (revoking = undefined)));
}

/** Holds at once, also offline. The server is told now or at the next contact. */
export function signOut(): void {
  device.forgetAddress();
  useSession.setState({ signInId: null, revokePending: true, lastPropertyId: undefined });
  finishSignOut().catch(() => undefined);
}

/** Safari clears a site's storage after a week unused, but keeps its cookie. */
export async function resumeFromCookie(): Promise<void> {
  if (!keystore.usesCookie || useSession.getState().signInId !== undefined) return;
  await sessionToken();
  useSession.setState({ signInId: device.newKey() });
}

async function signInAt(path: string, body: object): Promise<void> {
  await finishSignOut();
  const { data } = await client.post<Tokens>(path, { ...body, cookie: keystore.usesCookie }, anonymous);
  await keystore.save(data);
  useSession.setState({ signInId: device.newKey(), refreshKey: undefined, lastPropertyId: undefined });
}

export const useChooseServer = () =>
  useWrite(async ({ address }: { address: string }) => {
    const health = await checkHealth(`${address}/api`).catch(() => undefined);
    if (health?.status !== 'ok') throw new Failure('server_unknown');
    // The last server's token must never be sent to the next.
    await finishSignOut().catch(() => undefined);
    await keystore.clear();
    useSession.setState({ server: address, revokePending: false });
  });

export const useSendCode = () =>
  useWrite(async ({ email }: { email: string }) => {
    await client.post('/auth/code', { email, locale: currentLocale() }, anonymous);
    return email.trim();
  });

export const useSignIn = (email: string) =>
  useWrite(({ code }: { code: string }) => signInAt('/auth/sign-in', { email, code }));

export const useDemoSignIn = () =>
  useWrite((role: Role) => signInAt('/auth/demo', { role, locale: currentLocale() }));
