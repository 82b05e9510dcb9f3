import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { lazy, startTransition, Suspense, useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '@/api/cache';
import { launch } from '@/api/launch';
import { Spinner } from '@/components/ui/loaded';
import { GestureRoot } from '@/lib/platform/gesture-root';
import { CrashBoundary } from '@/screens/auth/crash-boundary';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { useSession } from '@/store/session';

const loadSignedIn = () => import('@/navigation/signed-in');
const SignedIn = lazy(loadSignedIn);

// For someone who is signed in, that code is fetched while React starts. A failure shows when it is needed.
launch()
  .then(() => (useSession.getState().signInId ? loadSignedIn() : undefined))
  .catch(() => undefined);

function SignedOut() {
  const [queries] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queries}>
      <SignInScreen />
    </QueryClientProvider>
  );
}

export function App() {
  const [launched, setLaunched] = useState(false);
  const signInId = useSession((session) => session.signInId);
  // As a transition, since React would hold a fallback for 300 ms even when the code is saved on the device.
  useEffect(() => void launch().then(() => startTransition(() => setLaunched(true))), []);

  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 justify-center bg-page">
            <CrashBoundary>
              <Suspense fallback={<Spinner />}>
                {launched && (signInId ? <SignedIn key={signInId} signInId={signInId} /> : <SignedOut />)}
              </Suspense>
            </CrashBoundary>
          </View>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
