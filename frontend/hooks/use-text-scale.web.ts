import { useSyncExternalStore } from 'react';

const measure = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

// Kept, since measuring makes the browser work out its styles. No event tells of a new text size.
let scale: number | undefined;
addEventListener('resize', () => (scale = undefined));

function onResize(notify: () => void): () => void {
  addEventListener('resize', notify);
  return () => removeEventListener('resize', notify);
}

/** A browser's `fontScale` is always 1; its reader's wish shows in the root font size. */
export const useTextScale = (): number => useSyncExternalStore(onResize, () => (scale ??= measure()));
