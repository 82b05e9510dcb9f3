import path from 'node:path';
import { readConfig } from '../core/config';
import { startServer } from '../server';
import { anyPropertyExists } from '../services/properties/create-property';
import { untilStopped } from './until-stopped';

export async function serve(webFolder: string): Promise<void> {
  const config = readConfig(process.env);
  const stopped = untilStopped();
  const server = await startServer({ config, webFolder });

  console.log(`Ready at ${config.publicUrl}`);
  if (!config.smtpUrl) {
    console.log(`Sign-in codes print here, and mail goes to ${path.join(config.dataDir, 'outbox')}`);
  }
  if (!(await anyPropertyExists(server.runtime.db))) {
    console.log(
      `\nSet up the first property:\n${config.publicUrl}/setup?key=${encodeURIComponent(config.setupKey)}\n`,
    );
  }

  await stopped;
  await server.stop();
}
