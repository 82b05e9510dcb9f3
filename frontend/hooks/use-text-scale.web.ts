import { create } from 'zustand';

const measure = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** A browser's `fontScale` is always 1; its reader's wish shows in the root font size. */
export const useTextScale = create(measure);

// No event tells of a new text size, but a box of one rem changes with it.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: absolute; width: 1rem';
new ResizeObserver(() => useTextScale.setState(measure(), true)).observe(ruler);
