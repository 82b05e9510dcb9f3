import fs from 'node:fs/promises';
import path from 'node:path';
import PostalMime from 'postal-mime';

const parsed = new Map();

/** The messages in a data folder's outbox, oldest first. */
export async function readOutbox(dataDir, to?) {
  const outbox = path.join(dataDir, 'outbox');
  const names = await fs.readdir(outbox).catch(() => []);
  const messages = [];
  for (const name of names.filter((name) => name.endsWith('.eml')).sort()) {
    const file = path.join(outbox, name);
    if (!parsed.has(file)) {
      const { to, subject, text } = await PostalMime.parse(await fs.readFile(file));
      parsed.set(file, { to: to[0].address, subject, text });
    }
    messages.push(parsed.get(file));
  }
  return messages.filter((message) => !to || message.to === to);
}

export const lastCode = async (dataDir, to) =>
  (await readOutbox(dataDir, to)).map(({ text }) => /^.* (\d{8})\r?\n/.exec(text)?.[1]).findLast(Boolean);
