import { beforeAll, describe, expect, test } from 'vitest';
import { routesFor } from '../../api';
import { outcome } from '../support/client';
import { routeOf, SAMPLES, send } from '../support/route-samples';
import { CALLERS, createScene } from '../support/route-samples/scene';
import { useServer } from '../support/use-server';
import { ALLOWED, only, REFUSED } from './access/outcomes';
import { GROUPS } from './access/table';

const server = useServer();
const stated = Object.values(GROUPS).flatMap(Object.keys);

/** What each caller gets, in the table's words. */
async function tryAsEveryone(scene, name, expected, sendRequest = send) {
  const got = {};
  // The refused go first, so that the allowed show the same records to be there still.
  const callers = CALLERS.toSorted((a, b) => (expected[a] === ALLOWED) - (expected[b] === ALLOWED));
  for (const caller of callers) {
    const answer = await sendRequest(scene, scene[caller], name, await SAMPLES[name](scene, scene[caller]));
    const refused =
      expected[caller] === REFUSED && ['403 forbidden', '404 not_found'].includes(outcome(answer));
    got[caller] = answer.status < 300 ? ALLOWED : refused ? REFUSED : outcome(answer);
  }
  return got;
}

test('every route has a stated expectation in access/table.ts, and a sample in support/route-samples', () => {
  const routes = routesFor(true).map(({ method, url }) => `${method} ${url}`);
  expect([...new Set(stated.map(routeOf))].sort()).toEqual(routes.sort());
  expect(Object.keys(SAMPLES).sort()).toEqual(stated.toSorted());
});

describe.each(Object.entries(GROUPS))('in a co-op: %s', (_group, table) => {
  let scene;
  beforeAll(async () => void (scene = await createScene(server)));

  test.each(Object.entries(table))('%s', async (name, expected) => {
    expect(await tryAsEveryone(scene, name, expected)).toEqual(expected);
  });
});

describe('in a rental property', () => {
  let scene;
  beforeAll(async () => void (scene = await createScene(server)));

  const setType = (type) =>
    server.db.updateTable('properties').set({ type }).where('id', '=', scene.house.id).execute();

  /** No call can put an invoice or a board member in a rental, so the records are made while it is a co-op. */
  async function sendToRental(...request) {
    await setType('rental');
    return send(...request).finally(() => setType('coop'));
  }

  test.each(Object.keys(GROUPS.association))('%s', async (name) => {
    expect(await tryAsEveryone(scene, name, only(), sendToRental)).toEqual(only());
  });
});
