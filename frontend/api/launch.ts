/** What runs for as long as the app does, outside any screen. */
import { forgetFiles } from '@/lib/files/saved-files';
import { currentLocale, deviceLocale, i18n } from '@/lib/i18n';
import { device } from '@/lib/platform/device';
import { keystore } from '@/lib/platform/keystore';
import { setOnline, useConnection } from '@/store/connection';
import { serverAddress, SESSION_KEY, useSession } from '@/store/session';
import { useUpdate } from '@/store/update';
import { checkHealth, finishSignOut, resumeFromCookie } from './auth';
import { forgetSavedLists } from './cache';

const PROBE_EVERY_MS = 3_000;

/** Each of these is tried again at the next launch or contact. */
const quietly = (work: Promise<unknown>): void => void work.catch(() => undefined);

function wipeSavedData(): void {
  quietly(forgetSavedLists());
  quietly(forgetFiles());
}

function followSession(): void {
  const apply = (now = useSession.getState(), before?: typeof now): void => {
    const locale = now.locale ?? deviceLocale();
    if (locale !== currentLocale()) void i18n.changeLanguage(locale);
    device.announceLanguage(locale);

    const ended = before
      ? Boolean(before.signInId) && before.signInId !== now.signInId
      : now.signInId === null;
    if (!ended) return;
    wipeSavedData();
    // A phone needs its refresh token until the server has heard of the sign-out.
    if (keystore.usesCookie || !now.revokePending) quietly(keystore.clear());
  };
  apply();
  useSession.subscribe(apply);
  device.onStoredElsewhere(SESSION_KEY, () => void useSession.persist.rehydrate());
}

function followConnection(): void {
  const probe = () => void (serverAddress() && quietly(checkHealth()));
  let timer: ReturnType<typeof setInterval> | undefined;
  useConnection.subscribe(({ online }) => {
    clearInterval(timer);
    if (online) quietly(finishSignOut());
    else timer = setInterval(probe, PROBE_EVERY_MS);
  });
  device.onNetworkChange((connected) => (connected ? probe() : setOnline(false)));
}

async function start(): Promise<void> {
  device.prepare();
  await useSession.persist.rehydrate();
  followSession();
  followConnection();
  device.keepForOffline(() => useUpdate.setState({ ready: true }));
  quietly(finishSignOut());
  quietly(resumeFromCookie());
}

let launched: Promise<void> | undefined;

export const launch = (): Promise<void> => (launched ??= start());
