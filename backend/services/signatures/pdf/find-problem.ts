import fs from 'node:fs/promises';
import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

export type PdfProblem = 'pdf_locked' | 'pdf_unreadable';

export async function findProblem(location: string): Promise<PdfProblem | null> {
  const bytes = await fs.readFile(location);
  try {
    // An empty password opens a PDF that only restricts printing or copying.
    const pdf = await PDFDocument.load(bytes, {
      password: '',
      updateMetadata: false,
      parseSpeed: ParseSpeeds.Fastest,
    });
    return pdf.getPageCount() > 0 ? null : 'pdf_unreadable';
  } catch (error) {
    return /password/i.test(String(error)) ? 'pdf_locked' : 'pdf_unreadable';
  }
}
