import { create } from 'zustand';

const SHOWN_MS = 6_000;

export const useToast = create<{ message?: string }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ message: undefined });
}

/** Confirms that something worked. Failures stay on the screen instead. */
export function toast(message: string): void {
  clearTimeout(timer);
  useToast.setState({ message });
  timer = setTimeout(hideToast, SHOWN_MS);
}
