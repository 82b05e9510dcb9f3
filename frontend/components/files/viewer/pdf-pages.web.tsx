import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { pageAt, pageInView, pageTops } from '@/lib/files/page-layout';
import { loadPdfEngine } from '@/lib/files/pdf-engine';
import { PAGE_GAP, pageWidthIn, type PagesProps, type PdfTwin } from './pages-props';
import { PanArea } from './pan-area';
import { PdfPage } from './pdf-page';
import { usePdf } from './use-pdf';

const A4_SHAPE = Math.SQRT2;

function Column({
  pdf,
  frame,
  label,
  zoom,
  onPage,
  onRendered,
  onFailed,
}: PagesProps & { pdf: PDFDocumentProxy }) {
  const [scrolled, setScrolled] = useState(0);
  const [measured, setMeasured] = useState<Record<number, number>>({});
  const [anyDrawn, setAnyDrawn] = useState(false);
  const width = pageWidthIn(frame.width, zoom);
  // A page that has not been near the frame yet is taken to be like the first.
  const tops = useMemo(() => {
    const shapes = Array.from(
      { length: pdf.numPages },
      (_, index) => measured[index] ?? measured[0] ?? A4_SHAPE,
    );
    return pageTops(shapes, width, PAGE_GAP);
  }, [pdf, measured, width]);

  const current = pageInView(tops, scrolled, frame.height);
  const reportPage = useEffectEvent(onPage);
  useEffect(() => reportPage(current + 1, pdf.numPages), [current, pdf]);

  // Its neighbours wait for the first page, which would otherwise share the worker with them.
  const first = anyDrawn ? pageAt(tops, scrolled - frame.height) : current;
  const last = anyDrawn ? pageAt(tops, scrolled + 2 * frame.height) : current;
  const near = Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  return (
    <PanArea label={label} width={width + 2 * PAGE_GAP} height={tops.at(-1) ?? 0} onScroll={setScrolled}>
      {near.map((index) => {
        const [top = 0, next = 0] = tops.slice(index, index + 2);
        return (
          <PdfPage
            key={index}
            pdf={pdf}
            number={index + 1}
            width={width}
            place={{ top, left: PAGE_GAP, height: next - top - PAGE_GAP }}
            onShape={(shape) => setMeasured((known) => (known[index] ? known : { ...known, [index]: shape }))}
            onDrawn={() => {
              setAnyDrawn(true);
              onRendered();
            }}
            onFailed={() => onFailed('damaged')}
          />
        );
      })}
    </PanArea>
  );
}

export const PdfPages: PdfTwin['Pages'] = (props) => {
  const pdf = usePdf(props.file, props.onFailed);
  return pdf ? <Column {...props} pdf={pdf} /> : null;
};

/** A failure here shows when a file is opened, which tries again. */
export const preparePdfPages: PdfTwin['prepare'] = () => void loadPdfEngine().catch(() => undefined);
