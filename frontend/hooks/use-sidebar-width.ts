import { useTextScale } from './use-text-scale';

/** Grows with the text, so that its labels stay whole. */
export const useSidebarWidth = (): number => 240 * Math.min(Math.max(useTextScale(), 1), 1.5);
