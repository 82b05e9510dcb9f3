import type { FC, ReactNode } from 'react';
import type { LocalFile } from '@/lib/files/types';

export const MOST_ZOOM = 4;
export const ZOOM_STEPS = [1, 1.5, 2, 3, MOST_ZOOM];
/** The margin around pages, and the gap between them. */
export const PAGE_GAP = 10;
/** At no zoom, a page fills the frame up to this width. */
const WIDEST_PAGE = 900;

export const pageWidthIn = (frameWidth: number, zoom: number): number =>
  Math.floor(Math.min(frameWidth - 2 * PAGE_GAP, WIDEST_PAGE) * zoom);

/** `viewer` is when the viewer itself could not be fetched. */
export type ViewFailure = 'password' | 'damaged' | 'viewer';

/** What shows a file's pages: a PDF on a phone or in a browser, or a picture. */
export interface PagesProps {
  file: LocalFile;
  label: string;
  frame: { width: number; height: number };
  zoom: number;
  onPage(page: number, count: number): void;
  /** May come more than once. */
  onRendered(): void;
  onFailed(reason: ViewFailure): void;
}

export interface PdfTwin {
  Pages: FC<PagesProps>;
  /** Starts what a PDF will need, while the file is still on its way. */
  prepare(): void;
}

/** An area that scrolls both ways over content of a known size. */
export interface PanAreaProps {
  label: string;
  width: number;
  height: number;
  onScroll?(top: number): void;
  children: ReactNode;
}
