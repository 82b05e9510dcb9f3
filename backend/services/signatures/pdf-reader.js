/**
 * The thread that `check-pdf.ts` starts. Given a file's location, it answers with what is wrong, or null.
 * Plain JavaScript, since Node loads a thread's file itself, also when the server runs from source.
 */
import fs from 'node:fs/promises';
import { parentPort } from 'node:worker_threads';
import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

// The library's warnings quote the file's content.
console.warn = () => undefined;

async function problemIn(location) {
  try {
    // An empty password opens a PDF that only restricts printing or copying.
    const options = { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Fastest };
    const pdf = await PDFDocument.load(await fs.readFile(location), options);
    return pdf.getPageCount() > 0 ? null : 'pdf_unreadable';
  } catch (error) {
    return /password/i.test(error.message) ? 'pdf_locked' : 'pdf_unreadable';
  }
}

parentPort.on('message', async (location) => parentPort.postMessage(await problemIn(location)));
