import { expect } from '@playwright/test';

const TYPES = { pdf: 'application/pdf', jpg: 'image/jpeg', png: 'image/png' };

/** Presses a button that opens the file chooser, and chooses `{ name, buffer }` files. */
export async function choose(page, opener, ...files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(
    files.map((file) => ({
      mimeType: TYPES[file.name.split('.').pop().toLowerCase()] ?? 'text/plain',
      ...file,
    })),
  );
}

/** As `choose`, in a file field: waits until the upload is over. */
export async function attach(page, opener, ...files) {
  await Promise.all([page.waitForResponse('**/api/files'), choose(page, opener, ...files)]);
  await expect(page.getByRole('progressbar', { name: /^(Uploading|Sender) / })).toHaveCount(0);
}

export const drawnPage = (page, number = 1) =>
  page.getByRole('document').locator(`[data-page="${number}"] canvas`);
