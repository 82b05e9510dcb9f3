/** pdf.js, for the browser. It is no part of the bundle: the web build copies it beside the app. */
import type * as Pdfjs from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';

const HOME = `/pdfjs/${version}`;
/** The largest canvas that Safari on iOS draws. */
const MOST_PIXELS = 16_000_000;

export interface PdfEngine {
  pdfjs: typeof Pdfjs;
  worker: Pdfjs.PDFWorker;
}

let engine: Promise<PdfEngine> | undefined;
let failures = 0;

async function start(): Promise<PdfEngine> {
  // A browser remembers that an import failed, so a new try needs a new address.
  const address = `${HOME}/pdf.js${failures ? `#${failures}` : ''}`;
  const pdfjs = (await import(/* @metro-ignore */ address)) as typeof Pdfjs;
  pdfjs.GlobalWorkerOptions.workerSrc = `${HOME}/worker.js`;
  const worker = new pdfjs.PDFWorker();
  await worker.promise;
  return { pdfjs, worker };
}

/** One worker serves every file, so only the first waits for it. */
export const loadPdfEngine = (): Promise<PdfEngine> =>
  (engine ??= start().catch((error: unknown) => {
    engine = undefined;
    failures += 1;
    throw error;
  }));

export const openPdf = ({ pdfjs, worker }: PdfEngine, data: Uint8Array): Pdfjs.PDFDocumentLoadingTask =>
  pdfjs.getDocument({
    data,
    worker,
    isEvalSupported: false,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
    cMapUrl: `${HOME}/cmaps/`,
    iccUrl: `${HOME}/iccs/`,
    // A device without Helvetica or Arial would squeeze another font into their widths.
    useSystemFonts: false,
    standardFontDataUrl: `${HOME}/fonts/`,
    wasmUrl: `${HOME}/wasm/`,
  });

/** Height over width. */
export function shapeOf(page: Pdfjs.PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return height / width;
}

/** Draws a page for showing `width` CSS pixels wide, as sharply as the screen and the canvas allow. */
export async function drawPage(
  page: Pdfjs.PDFPageProxy,
  width: number,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  const pixels = Math.min(width * devicePixelRatio, Math.sqrt(MOST_PIXELS / shapeOf(page)));
  const viewport = page.getViewport({ scale: pixels / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(viewport.width);
  canvas.height = Math.ceil(viewport.height);
  const task = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => task.cancel());
  await task.promise;
  return canvas;
}

/** The page's words, unseen over its picture, for screen readers and for copying. */
export async function layOutText(page: Pdfjs.PDFPageProxy, width: number): Promise<HTMLElement> {
  const { pdfjs } = await loadPdfEngine();
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const container = document.createElement('div');
  container.className = 'pdf-text';
  container.style.setProperty('--total-scale-factor', String(viewport.scale * viewport.userUnit));
  await new pdfjs.TextLayer({ textContentSource: page.streamTextContent(), container, viewport }).render();
  return container;
}
