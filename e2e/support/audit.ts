import fs from 'node:fs';
import axe from 'axe-core';
import { PHONE } from './fixtures';

export const SMALL_PHONE = { width: 320, height: PHONE.height };

const CHECKS = fs.readFileSync(new URL('in-page.mjs', import.meta.url), 'utf8');

/** Gives a function that says what is wrong with the page as it then stands. */
export async function auditor(page) {
  await page.evaluate(`${axe.source};{${CHECKS}}`);

  return async () => {
    const { findings, newInDark } = await page.evaluate(async () => ({
      findings: [
        ...(await checks.axeFindings()),
        ...(await checks.contrastFindings('light')),
        ...(await checks.clippings()),
      ],
      newInDark: checks.unproven('dark').length > 0,
    }));
    if (newInDark) {
      await page.emulateMedia({ colorScheme: 'dark' });
      findings.push(
        ...(await page.evaluate(() => checks.drawn().then(() => checks.contrastFindings('dark')))),
      );
      await page.emulateMedia({ colorScheme: 'light' });
    }
    return findings;
  };
}
