import path from 'node:path';
import { z } from 'zod';
import { readConfig } from '../core/config';
import { OperatorError } from '../core/errors';
import { createMailer } from '../core/mail/mailer';

export async function testMail(recipient = ''): Promise<void> {
  if (!z.email({ pattern: z.regexes.unicodeEmail }).safeParse(recipient).success)
    throw new OperatorError('Name the e-mail address to send the test to.');
  const config = readConfig(process.env);
  const letter = {
    subject: 'Prøvemail / Test mail',
    text: `${config.publicUrl} kan sende e-mail.\n\n${config.publicUrl} can send e-mail.\n`,
  };
  await createMailer(config)
    .send(recipient, letter)
    .catch((error: Error) => {
      if (!config.smtpUrl) throw error;
      throw new OperatorError(
        `The mail was not sent: ${error.message}\nCheck SMTP_URL and MAIL_FROM. Port 465 takes smtps://, and port 587 takes smtp://.`,
      );
    });
  console.log(
    config.smtpUrl
      ? `The relay took a mail from ${config.mailFrom} to ${recipient}. See that it arrives, and not as spam.`
      : `SMTP_URL is not set, so the mail was only written to ${path.join(config.dataDir, 'outbox')}`,
  );
}
