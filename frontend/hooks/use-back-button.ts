import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button and gesture to `onBack`, for as long as `active`. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const pressed = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      pressed();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
