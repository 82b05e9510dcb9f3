import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';

/** Plain text only, so nothing that users wrote can become markup. */
export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  send(recipient: string, letter: Letter): Promise<void>;
}

const RELAY_TIMEOUT_MS = 10_000;

/** Sends through the operator's relay or, with none set, writes `.eml` files to `DATA_DIR/outbox`. */
export function createMailer({ smtpUrl, mailFrom, dataDir }: Config): Mailer {
  const message = (recipient: string, letter: Letter) => ({
    ...letter,
    from: mailFrom,
    to: { name: '', address: recipient },
    headers: { 'Auto-Submitted': 'auto-generated' },
    textEncoding: 'quoted-printable' as const,
  });

  if (smtpUrl) {
    const url = new URL(smtpUrl);
    for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, String(RELAY_TIMEOUT_MS));
    }
    const relay = createTransport(url.href);
    return { send: async (recipient, letter) => void (await relay.sendMail(message(recipient, letter))) };
  }

  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  const outbox = path.join(dataDir, 'outbox');
  return {
    async send(recipient, letter) {
      const composed = await composer.sendMail(message(recipient, letter));
      const name = `${new Date().toISOString().replaceAll(':', '')}-${randomBytes(4).toString('hex')}`;
      await fs.mkdir(outbox, { recursive: true, mode: 0o700 });
      await fs.writeFile(path.join(outbox, `${name}.tmp`), composed.message);
      await fs.rename(path.join(outbox, `${name}.tmp`), path.join(outbox, `${name}.eml`));
    },
  };
}
