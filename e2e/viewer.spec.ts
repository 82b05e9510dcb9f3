import { addDocument } from '../backend/test/support/documents';
import { extraPdfs, makePdf, makePhoto } from '../backend/test/support/samples';
import { drawnPage } from './support/files';
import { button, expect, test, text } from './support/fixtures';

const PASSWORD = 'This PDF needs a password';

async function view(server, open, bytes) {
  const house = await server.building();
  const { id } = await addDocument(house, { bytes });
  return open(house.administrator, `/p/${house.id}/documents/${id}`);
}

/** Scrolls through the file, and gives the numbers of the pages that came out blank. */
async function blankPages(page) {
  const count = Number((await text(page, /^Page \d+ of/).textContent()).split(' ').pop());
  return page.evaluate(async (last) => {
    const blank = [];
    for (let number = 1; number <= last; number++) {
      const sheet = () => document.querySelector(`[data-page="${number}"]`);
      while (!sheet()?.querySelector('canvas')) await new Promise(requestAnimationFrame);
      sheet().scrollIntoView();
      const canvas = sheet().querySelector('canvas');
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      if (!data[3] || !data.some((channel) => channel < 200)) blank.push(number);
    }
    return blank;
  }, count);
}

test('every PDF shows ink on every page, or says that it needs a password', async ({ server, open }) => {
  test.slow();
  const house = await server.building();
  const page = await open(house.administrator, `/p/${house.id}/documents`);
  for (const { name, bytes } of [{ name: 'made.pdf', bytes: await makePdf({ pages: 3 }) }, ...extraPdfs()]) {
    await test.step(name, async () => {
      const { id } = await addDocument(house, { bytes });
      await page.goto(`/p/${house.id}/documents/${id}`);
      await expect(drawnPage(page).or(text(page, PASSWORD))).toBeVisible();
      if (await text(page, PASSWORD).isVisible()) expect(bytes.includes('/Encrypt')).toBe(true);
      else expect(await blankPages(page)).toEqual([]);
    });
  }
});

test('a long PDF draws only nearby pages, and is read and zoomed by keyboard', async ({ server, open }) => {
  const page = await view(server, open, await makePdf({ pages: 300 }));
  await expect(drawnPage(page)).toBeVisible();
  await expect(text(page, 'Page 1 of 300')).toBeVisible();
  await page.getByRole('document', { name: 'Referat' }).press('End');
  await expect(text(page, 'Page 300 of 300')).toBeVisible();
  await expect(drawnPage(page, 300)).toBeInViewport();
  expect(await page.locator('canvas').count()).toBeLessThan(6);

  const pixels = () => drawnPage(page, 300).evaluate((canvas) => canvas.width);
  const before = await pixels();
  await button(page, 'Zoom in').press('Enter');
  await expect.poll(pixels).toBeGreaterThan(before * 1.4);
  await expect(text(page, /Page (299|300) of 300/)).toBeVisible();

  await button(page, 'Full screen').press('Enter');
  await expect(drawnPage(page.getByRole('dialog'))).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a locked or damaged PDF says so, and can still be downloaded', async ({ server, open }) => {
  const locked = await view(server, open, await makePdf({ password: 'hemmelig' }));
  await expect(text(locked, PASSWORD)).toBeVisible();
  await expect(button(locked, 'Download').first()).toBeEnabled();
  const damaged = await view(server, open, Buffer.from('%PDF-1.7\nnothing more'));
  await expect(text(damaged, 'It may be damaged.')).toBeVisible();
});

test('a picture shows in the same viewer', async ({ server, open }) => {
  const page = await view(server, open, await makePhoto(600, 900).toBuffer());
  const picture = page.getByRole('document').getByRole('img', { name: 'Referat' });
  const shape = async () => {
    const { width, height } = await picture.boundingBox();
    return height / width;
  };
  await expect.poll(shape).toBeCloseTo(1.5, 1);
  const { width } = await picture.boundingBox();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(width * 1.5, -1);
});
