import { useLayoutEffect, useRef } from 'react';
import type { PanAreaProps } from './pages-props';

/** One focusable scroller, so the arrow keys, Page Down, Home and End work as anywhere else. */
export function PanArea({ label, width, height, onScroll, children }: PanAreaProps) {
  const area = useRef<HTMLDivElement>(null);
  const before = useRef({ width, height, top: 0, left: 0 });

  // Stays at the same place in the file through a zoom or a turn of the screen.
  useLayoutEffect(() => {
    const earlier = before.current;
    before.current = { ...earlier, width, height };
    if (width === earlier.width) return;
    area.current?.scrollTo((earlier.left * width) / earlier.width, (earlier.top * height) / earlier.height);
  }, [width, height]);

  return (
    <div
      ref={area}
      role="document"
      aria-label={label}
      tabIndex={0}
      className="absolute inset-0 overflow-auto rounded-2xl -outline-offset-2 [scrollbar-width:thin]"
      onScroll={({ currentTarget: { scrollTop, scrollLeft } }) => {
        before.current = { width, height, top: scrollTop, left: scrollLeft };
        onScroll?.(scrollTop);
      }}
    >
      <div className="relative mx-auto" style={{ width, height }}>
        {children}
      </div>
    </div>
  );
}
