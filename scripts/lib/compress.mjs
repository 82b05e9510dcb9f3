import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const COMPRESSIBLE = /\.(html|m?js|css|json|webmanifest|svg|ttf|wasm)$/;

/** For pdf.js, which is large and on no first screen. The highest level takes ten times as long. */
const QUICKLY = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Puts `.br` and `.gz` beside each file, for the server to send as they are. Browsers take Brotli only on https. */
export async function compressFolder(folder) {
  const names = (await fs.readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await fs.readFile(file);
      await fs.writeFile(
        `${file}.br`,
        await promisify(zlib.brotliCompress)(bytes, name.startsWith('pdfjs') ? QUICKLY : {}),
      );
      await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
    }),
  );
}
