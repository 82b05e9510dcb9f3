/** Runs the real server in memory, and does for the tests what a phone cannot: set up a building and read mail. */
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

const listener = http.createServer();
await once(listener.listen(0, '127.0.0.1'), 'listening');
// Jest compiles the app meanwhile; its calls wait for the server.
const ready = import('./errands.mjs');
process.send(`http://127.0.0.1:${listener.address().port}`);

listener.on('request', async (request, response) => {
  try {
    const { errands } = await ready;
    response.end(JSON.stringify((await errands[request.url.slice(1)](...(await json(request)))) ?? null));
  } catch (error) {
    response.writeHead(500).end(error.stack);
  }
});

process.on('disconnect', async () => {
  await (await ready).server.stop();
  process.exit();
});
