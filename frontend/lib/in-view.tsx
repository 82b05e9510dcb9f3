import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useDeferredValue, type ReactNode } from 'react';

const InViewContext = createContext(true);

function InView({ children }: { children: ReactNode }) {
  return <InViewContext value={useDeferredValue(useIsFocused())}>{children}</InViewContext>;
}

/** A navigator's `screenLayout`, which serves `useInView`. */
export const inViewLayout = ({ children }: { children: ReactNode }) => <InView>{children}</InView>;

/** As `useIsFocused`, a moment later: a screen shows as it was left, and only then is rendered again. */
export const useInView = (): boolean => use(InViewContext);
