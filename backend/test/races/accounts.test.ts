import { expect, test } from 'vitest';
import { tally } from '../support/client';
import { useServer } from '../support/use-server';

const server = useServer();

test('saves of one year at once leave exactly one of them', async () => {
  const { id, administrator } = await server.building();
  const versions = Array.from({ length: 12 }, (_, n) =>
    Array(n + 1).fill({ category: `Udgave ${n}`, kind: 'income', amount_ore: n }),
  );
  const answers = await Promise.all(
    versions.map((lines) => administrator.put('/accounts', { property_id: id, year: 2026, lines })),
  );
  expect(tally(answers)).toEqual({ 200: 12 });
  const { lines } = await administrator.ok.get('/accounts?year=2026');
  expect(lines).toMatchObject(versions[lines[0].amount_ore]);
});
