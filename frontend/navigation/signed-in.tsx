/** Everything behind sign-in. It is one lazy chunk, so the first screen stays small and no tab waits for code. */
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { createQueryClient, savingFor } from '@/api/cache';
import { useMe } from '@/api/me';
import { useKeepInStep } from '@/hooks/use-keep-in-step';
import { placesOf } from '@/lib/property';
import { NameScreen } from '@/screens/auth/name-screen';
import { WaitingScreen } from '@/screens/auth/waiting-screen';
import { RootStack } from './root-stack';

/** Navigation starts only after these steps, so the address that the app was opened at outlives them. */
function Gate() {
  const me = useMe();
  useKeepInStep(useQueryClient(), me.data);
  if (useIsRestoring()) return null;
  if (!me.data) return <WaitingScreen query={me} />;
  return me.data.user.display_name ? <RootStack places={placesOf(me.data)} /> : <NameScreen />;
}

export default function SignedIn({ signInId }: { signInId: string }) {
  const [cache] = useState(() => ({ client: createQueryClient(), persistOptions: savingFor(signInId) }));
  return (
    <PersistQueryClientProvider {...cache}>
      <Gate />
    </PersistQueryClientProvider>
  );
}
