import { beforeAll, expect, test } from 'vitest';
import { routeOf, SAMPLES, send } from '../support/route-samples';
import { CALLERS, createScene } from '../support/route-samples/scene';
import { useServer } from '../support/use-server';
import { ALLOWED } from './access/outcomes';
import { GROUPS } from './access/table';
import { applyFault, faultsFor } from './malformed-input/faults';

const server = useServer();
const operations = new Map();

beforeAll(async () => {
  const { paths } = await server.anonymous.ok.get('/openapi.json');
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(methods)) {
      operations.set(`${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`, operation);
    }
  }
});

/** One sample for each route, sent by someone who is let in. */
const cases = Object.values(GROUPS)
  .flatMap(Object.entries)
  .map(([name, expected], salt) => ({
    name,
    salt,
    who: CALLERS.findLast((who) => expected[who] === ALLOWED),
  }))
  .filter(
    ({ name, who }, index, all) => who && all.findIndex((c) => routeOf(c.name) === routeOf(name)) === index,
  );

test('the run covers every route in the OpenAPI document', () => {
  expect(cases.map(({ name }) => routeOf(name)).sort()).toEqual([...operations.keys()].sort());
});

test.each(Object.keys(GROUPS))(
  'malformed input gets an answer or a coded refusal, never a 5xx: %s',
  async (group) => {
    const scene = await createScene(server);
    const failures = [];
    for (const { name, salt, who } of cases.filter(({ name }) => name in GROUPS[group])) {
      for (const fault of faultsFor(operations.get(routeOf(name)), salt)) {
        const request = applyFault(await SAMPLES[name](scene, scene[who]), fault);
        const { status, body } = await send(scene, scene[who], name, request);
        if (status < 300 || (status < 500 && body?.code && body.message)) continue;
        failures.push(
          `${name} gave ${status} for ${fault.path.join('.')} = ${JSON.stringify(fault.value).slice(0, 120)}`,
        );
      }
    }
    expect(failures).toEqual([]);
  },
);
