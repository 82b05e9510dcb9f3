import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** One HTTP call through Node. `fetch` is the phone's in here. */
export async function send(url, { body, ...options }) {
  const [response] = await once(http.request(url, { ...options, agent: false }).end(body), 'response');
  return { status: response.statusCode, headers: response.headers, bytes: await buffer(response) };
}

/** Runs one of `errands.mjs` beside the server. */
export async function backstage(errand, ...values) {
  const url = `${process.env.BACKSTAGE_URL}/${errand}`;
  const { status, bytes } = await send(url, { method: 'POST', body: JSON.stringify(values) });
  if (status !== 200) throw new Error(bytes.toString());
  return JSON.parse(bytes.toString());
}
