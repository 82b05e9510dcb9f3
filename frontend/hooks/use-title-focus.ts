import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** A browser takes the focus from a hidden button only once it has drawn the page. */
const SETTLE_MS = 150;

/** For a screen's title, which takes the keyboard's focus when the button that led there is gone. */
export function useTitleFocus(inView: boolean, title: string) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web' || !inView) return;
    const timer = setTimeout(
      () => document.activeElement === document.body && ref.current?.focus(),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [inView, title]);
  return ref;
}
