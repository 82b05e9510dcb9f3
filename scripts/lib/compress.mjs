import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const COMPRESSIBLE = /\.(html|m?js|css|json|webmanifest|svg|ttf|wasm)$/;

/** Puts `.br` and `.gz` beside each file, for the server to send as they are. Browsers take Brotli only on https. */
export async function compressFolder(folder) {
  const names = (await fs.readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await fs.readFile(file);
      await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
      await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
    }),
  );
}
