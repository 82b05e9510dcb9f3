import { contextOf } from '../../backend/core/context';
import { seedDemo } from '../../backend/demo';
import { startTestServer } from '../../backend/test/support/server';
import { MONDAY } from './bookings';
import { test as base, webFolder } from './fixtures';

/** Runs in the page. Playwright's own clock would also fake the frames, which an audit must wait for. */
function shiftDate(ahead) {
  const { now } = Date;
  Date.now = () => now() + ahead;
  window.Date = new Proxy(Date, {
    construct: (Real, args) => (args.length > 0 ? new Real(...args) : new Real(Date.now())),
  });
}

/** Tests on the demo's people and content, so that every screen is full. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webFolder });
      server.clock.set(MONDAY);
      await seedDemo(contextOf(server.runtime));
      await server.db.updateTable('users').set({ locale: 'en' }).execute();
      await server.db
        .updateTable('documents')
        .set({ staff_only: true })
        .where('title', '=', 'Andelsbevis')
        .execute();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** `visit(name, viewport)` opens Home in the co-op as one of the demo's people. */
  async visit({ server, open }, provide) {
    server.clock.set(MONDAY);
    const idIn = (table, column, value) =>
      server.db.selectFrom(table).select('id').where(column, '=', value).executeTakeFirstOrThrow();
    const { id } = await idIn('properties', 'type', 'coop');
    await provide(async (name, viewport) => {
      const page = await open(await idIn('users', 'email', `${name}@example.dk`), 'about:blank', {
        viewport,
      });
      await page.addInitScript(shiftDate, Date.parse(MONDAY) - Date.now());
      await page.goto(`/p/${id}/home`);
      return page;
    });
  },
});
