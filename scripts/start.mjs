import { buildServer } from './lib/build-server.mjs';
import { buildWeb } from './lib/build-web.mjs';
import { install } from './lib/install.mjs';

await install();
await buildServer();
if (['serve', 'demo'].includes(process.argv[2] ?? 'serve')) await buildWeb();

// In this process, so that Ctrl+C and SIGTERM reach the server itself.
await import('../dist/main.js');
