import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../../../scripts/lib/free-port.mjs';

/** A real SMTP server on loopback, which tests can stop and start. */
export async function createRelay() {
  const port = await freePort();
  const received = [];
  let smtp;
  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    async start() {
      smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, session, done) {
          const { subject, text, from } = await PostalMime.parse(Buffer.concat(await stream.toArray()));
          received.push({
            to: session.envelope.rcptTo.map(({ address }) => address).join(),
            from: from.address,
            subject,
            text,
          });
          done();
        },
      });
      smtp.on('error', () => undefined);
      await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
