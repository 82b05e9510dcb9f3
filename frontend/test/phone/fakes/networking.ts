import { Buffer } from 'node:buffer';
import { EventEmitter } from 'node:events';
import { File } from 'expo-file-system';
import { send } from '../support/send';
import { phone } from './phone';

const BOUNDARY = 'phone-boundary';

function multipart(parts) {
  const chunks = parts.flatMap(({ headers, uri, string }) => [
    `--${BOUNDARY}\r\n`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    uri ? new File(uri).bytesSync() : string,
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

/** What lies under React Native's own XMLHttpRequest. */
export function createNetworking() {
  const events = new EventEmitter().setMaxListeners(0);
  let lastId = 0;

  async function exchange(id, method, url, headers, data, responseType) {
    if (!url.startsWith(`${phone.server}/`)) {
      phone.faults.push(`A call to another host: ${url}`);
      throw new Error('Unknown host');
    }
    if (!phone.connected) throw new Error('The Internet connection appears to be offline.');
    const form = data?.getParts && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
    const body = form ? multipart(data.getParts()) : (data ?? undefined);
    const answer = await send(url, { method, headers: { ...headers, ...form }, body });
    events.emit('didReceiveNetworkResponse', [id, answer.status, answer.headers, url]);
    events.emit('didReceiveNetworkData', [
      id,
      answer.bytes.toString(responseType === 'text' ? 'utf8' : 'base64'),
    ]);
  }

  return {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    sendRequest(method, _name, url, headers, data, responseType, _incremental, _timeout, onCreated) {
      const id = ++lastId;
      onCreated(id);
      const finish = (error?) => events.emit('didCompleteNetworkResponse', [id, error?.message ?? '', false]);
      exchange(id, method, url, headers, data, responseType).then(finish, finish);
    },
    abortRequest: () => undefined,
    /** A closed app hears no more answers. */
    hangUp: () => events.removeAllListeners(),
  };
}
