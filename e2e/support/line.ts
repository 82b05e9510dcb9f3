import { once } from 'node:events';
import net from 'node:net';

/** A way to the server that a test can cut, for the page and its service worker alike. */
export async function lineTo(server) {
  const sockets = new Set();
  let isCut = false;
  const relay = net.createServer((near) => {
    if (isCut) return void near.destroy();
    const far = net.connect(server.config.port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend: () => void (isCut = false),
  };
}
