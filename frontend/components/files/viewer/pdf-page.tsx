import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';
import { drawPage, layOutText, shapeOf } from '@/lib/files/pdf-engine';
import './pdf-page.css';

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
  place: CSSProperties;
  onShape(shape: number): void;
  onDrawn(): void;
  onFailed(): void;
}

/** One page in a browser. After a zoom, the earlier drawing stays, stretched, until the sharp one is ready. */
export function PdfPage({ pdf, number, width, place, ...events }: Props) {
  const sheet = useRef<HTMLDivElement>(null);
  const onShape = useEffectEvent(events.onShape);
  const onDrawn = useEffectEvent(events.onDrawn);
  const onFailed = useEffectEvent(events.onFailed);

  useEffect(() => {
    const stop = new AbortController();
    const { signal } = stop;
    const loading = pdf.getPage(number);
    async function draw(): Promise<void> {
      const page = await loading;
      if (signal.aborted) return;
      onShape(shapeOf(page));
      const canvas = await drawPage(page, width, signal);
      if (signal.aborted) return;
      sheet.current?.replaceChildren(canvas);
      onDrawn();
      // A page whose words cannot be read out can still be looked at.
      const text = await layOutText(page, width).catch(() => '');
      if (!signal.aborted) sheet.current?.append(text);
    }
    draw().catch(() => signal.aborted || onFailed());
    return () => {
      stop.abort();
      loading.then((page) => page.cleanup()).catch(() => undefined);
    };
  }, [pdf, number, width]);

  return <div ref={sheet} className="pdf-page" data-page={number} style={{ ...place, width }} />;
}
