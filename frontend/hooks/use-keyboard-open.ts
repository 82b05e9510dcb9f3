import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Only iOS tells beforehand. */
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Whether a phone's keyboard is on the screen. Never true in a browser. */
export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
