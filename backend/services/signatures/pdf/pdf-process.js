// Used only when the server runs from source, as in tests. The build bundles tasks.ts under this file's name,
// and that bundle starts in a tenth of the time that the source does.
import { buildServer } from '../../../../scripts/lib/build-server.mjs';

await buildServer();
await import('../../../../dist/pdf-process.js');
