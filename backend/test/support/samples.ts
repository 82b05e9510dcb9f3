import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** A PDF with a line on each page. Without `text`, no two are alike. */
export async function makePdf({ text = randomUUID(), pages = 1, password } = {}) {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pages; page++)
    pdf.addPage().drawText(`${text} ${page}`, { x: 50, y: 750, size: 20 });
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return Buffer.from(await pdf.save());
}

export const makePhoto = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: '#3377bb' } }).jpeg();

/** The PDFs in the folder that `TEST_PDF_DIR` names, if any. */
export function extraPdfs() {
  const folder = process.env.TEST_PDF_DIR;
  const names = folder ? fs.readdirSync(folder).filter((name) => name.endsWith('.pdf')) : [];
  return names.map((name) => ({ name, bytes: fs.readFileSync(path.join(folder, name)) }));
}
