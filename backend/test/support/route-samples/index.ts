/**
 * A valid request for each route, on real records. A sample is named like its route, with a note in brackets where
 * a route has several. It takes the scene and the caller, and gives `{id?, query?, body?}`.
 */
import { bookingSamples } from './bookings';
import { communitySamples } from './community';
import { documentSamples } from './documents';
import { moneySamples } from './money';
import { peopleSamples } from './people';

export const SAMPLES = {
  ...peopleSamples,
  ...bookingSamples,
  ...moneySamples,
  ...documentSamples,
  ...communitySamples,
};

export const routeOf = (name) => name.replace(/ \(.*/, '');

/** The method and address of a sample's request. A value in `query` that is a list is sent once per item. */
export function addressOf(name, { id, query = {} }) {
  const [method, url] = name.split(' ');
  const pairs = Object.entries(query).flatMap(([key, value]) => [value].flat().map((item) => [key, item]));
  const search = pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
  return { method, path: url.replace(/:\w+/, () => id) + search };
}

export async function send(scene, caller, name, request) {
  const { method, path } = addressOf(name, request);
  const answer = await caller.call(method, path, request.body, request.headers);
  if (method !== 'GET' && answer.status < 300) scene.forgetRecords();
  return answer;
}
