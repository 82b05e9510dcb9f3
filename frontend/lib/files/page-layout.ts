/** Where pages lie in one long column. */

/** The top of each page, and last the column's whole height. `shapes` are heights over widths. */
export function pageTops(shapes: number[], width: number, gap: number): number[] {
  let top = gap;
  return [top, ...shapes.map((shape) => (top += shape * width + gap))];
}

/** The index of the page at a height in the column; the first or the last beyond its ends. */
export function pageAt(tops: number[], y: number): number {
  const below = tops.findIndex((top) => top > y);
  return below < 0 ? tops.length - 2 : Math.max(below - 1, 0);
}

/** The page being read. The line that decides moves down the frame, so the first and the last both get a turn. */
export function pageInView(tops: number[], scrolled: number, frameHeight: number): number {
  const range = (tops.at(-1) ?? 0) - frameHeight;
  return range > 0 ? pageAt(tops, scrolled + (frameHeight * scrolled) / range) : 0;
}
