import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** A modal lies over the whole window, so it must not outlast its screen, as after the browser's Back. */
export function useCloseOnLeave(close: () => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) close();
  }, [focused, close]);
}
