import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import { deviceFiles } from '@/lib/files/device-files';
import { loadPdfEngine, openPdf } from '@/lib/files/pdf-engine';
import type { LocalFile } from '@/lib/files/types';
import type { ViewFailure } from './pages-props';

/** Opens a PDF with pdf.js, and closes it again. */
export function usePdf(
  file: LocalFile,
  onFailed: (reason: ViewFailure) => void,
): PDFDocumentProxy | undefined {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const fail = useEffectEvent(onFailed);

  useEffect(() => {
    let closed = false;
    let task: PDFDocumentLoadingTask | undefined;
    async function open(): Promise<void> {
      const [engine, bytes] = await Promise.all([loadPdfEngine(), deviceFiles.read(file)]);
      if (closed) return;
      task = openPdf(engine, bytes);
      const opened = await task.promise;
      if (opened.numPages === 0) throw new Error('The PDF has no pages');
      if (!closed) setPdf(opened);
    }
    open().catch((error: Error) => {
      if (closed) return;
      if (!task) fail('viewer');
      else fail(error.name === 'PasswordException' ? 'password' : 'damaged');
    });
    return () => {
      closed = true;
      void task?.destroy();
    };
  }, [file]);

  return pdf;
}
