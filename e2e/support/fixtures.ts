import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { contextOf } from '../../backend/core/context';
import { startSession } from '../../backend/services/auth/sessions';
import { startTestServer } from '../../backend/test/support/server';
import { root } from '../../scripts/lib/run.mjs';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };
export const webFolder = path.join(root, 'dist/web');

/** What a browser holds after this person has signed in. */
export async function signedInState(server, person) {
  const { refresh_token } = await startSession(contextOf(server.runtime), person.id);
  const session = JSON.stringify({ state: { signInId: refresh_token.slice(0, 8) }, version: 0 });
  return {
    cookies: [
      {
        name: 'refresh_token',
        value: refresh_token,
        domain: '127.0.0.1',
        path: '/api/auth',
        expires: -1,
        httpOnly: true,
        secure: false,
        sameSite: 'Strict',
      },
    ],
    origins: [{ origin: server.url, localStorage: [{ name: 'session', value: session }] }],
  };
}

export const test = base.extend({
  /** The real server with the built website. Each test makes its own `building()` on it. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webFolder });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /**
   * `open(person, address, options)` gives a page in a browser of that person's own; pass no person to be signed
   * out. A script error, a breach of the content policy or a request to another host fails the test.
   */
  async open({ browser, server }, provide) {
    const contexts = [];
    const faults = [];
    await provide(async (person, address = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE,
        locale: 'en-GB',
        serviceWorkers: 'block',
        storageState: person ? await signedInState(server, person) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on(
        'console',
        (message) => /Content.Security.Policy/.test(message.text()) && faults.push(message.text()),
      );
      context.on(
        'request',
        (request) => /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) && faults.push(request.url()),
      );
      const page = await context.newPage();
      await page.goto(address);
      return page;
    });
    for (const context of contexts) await context.close();
    server.clock.set();
    expect(faults).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('navigation').getByRole('link', { name });

/** Screens further down a stack stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

/** An expectation on the text of the lists that the browser keeps for offline use. */
export const savedLists = (page) => expect.poll(() => page.evaluate(() => localStorage['saved-lists'] ?? ''));

/** Signs in as a person does, with the code from the mail. */
export async function signInByMail(page, server, email) {
  await field(page, 'Your e-mail').fill(email);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await server.lastCode(email.trim().toLowerCase()));
  await button(page, 'Continue').click();
}
