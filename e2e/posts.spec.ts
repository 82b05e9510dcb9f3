import sharp from 'sharp';
import { makePhoto } from '../backend/test/support/samples';
import { attach } from './support/files';
import { button, DESKTOP, expect, field, tab, test, text } from './support/fixtures';

const cards = (page) => button(page, /\d+ comments?/);
const post = (house, person, title) => person.ok.post(`${house.path}/posts`, { title, body: 'Blue string.' });

test('Acceptance check 6: Notice board post', async ({ server, open }) => {
  const house = await server.building();
  const writer = await open(await house.add('resident', '1A', { name: 'Sara Lund' }), `/p/${house.id}/board`);
  const reader = await open(await house.add('resident', '1B'), `/p/${house.id}/board`);
  await expect(text(reader, 'No posts yet. Start the conversation.')).toBeVisible();

  await button(writer, 'New post').click();
  await field(writer, 'Title').fill('Lost keys');
  await button(writer, 'Post').click();
  await expect(text(writer, 'Fill in this field.')).toBeVisible();
  await field(writer, 'Text').fill('On a <b>blue</b> string.');
  await button(writer, 'Post').click();
  await expect(cards(writer)).toHaveText([/^Lost keys/]);

  await reader.reload();
  await expect(cards(reader)).toHaveText([/^Lost keysSara Lund · .*On a <b>blue<\/b> string\..*0 comments$/]);
  await tab(reader, 'Home').click();
  await button(reader, /Lost keys/).click();
  await expect(field(reader, 'Your comment')).toBeVisible();
  await expect(button(reader, 'Delete post')).toHaveCount(0);
});

test('a large photo is shrunk before it is sent, and its author deletes the post', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const page = await open(house.administrator, `/p/${house.id}/board/new`);
  await field(page, 'Title').fill('Bicycle');
  await field(page, 'Text').fill('Free.');
  const uploaded = page.waitForResponse('**/api/files');
  await attach(page, button(page, 'Add photo'), {
    name: 'a.jpg',
    buffer: await makePhoto(3000, 1500).toBuffer(),
  });
  const sent = await house.administrator.ok.get(`/files/${(await (await uploaded).json()).file_path}`);
  expect(await sharp(sent).metadata()).toMatchObject({ width: 2000, height: 1000 });
  await button(page, 'Post').click();
  await button(page, /Bicycle.*1 photo/).click();
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true })).toHaveJSProperty(
    'naturalWidth',
    2000,
  );

  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No posts yet. Start the conversation.')).toBeVisible();
});

test('staff pin, comment on and delete a former resident’s post', async ({ server, open }) => {
  const house = await server.building();
  const sara = await house.add('resident', '1A');
  await post(house, sara, 'Older');
  await post(house, sara, 'Newer');
  await house.administrator.ok.delete(`/members/${sara.memberId}`);
  const caretaker = await house.add('caretaker', undefined, { name: 'Bent Madsen' });
  const page = await open(caretaker, `/p/${house.id}/board`, { viewport: DESKTOP });

  await button(page, /^Older.*Former resident/).click();
  await button(page, 'Pin to the top').click();
  await expect(button(page, 'Unpin')).toBeVisible();
  await field(page, 'Your comment').fill('They are in my office.');
  await button(page, 'Send comment').click();
  await expect(field(page, 'Your comment')).toHaveValue('');
  await expect(button(page, /Pinned.*Older.*1 comment$/)).toBeVisible();
  const top = async (title) => (await button(page, title).boundingBox()).y;
  expect(await top(/Older/)).toBeLessThan(await top(/Newer/));

  await button(page, 'Delete comment by Bent Madsen').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No comments yet.')).toBeVisible();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(cards(page)).toHaveText([/^Newer/]);
  await expect(text(page, 'Choose a post to read it with its comments.')).toBeVisible();
});

test('a board of 5,000 posts pages and scrolls without mounting every row', async ({ server, open }) => {
  const house = await server.building();
  const common = {
    property_id: house.id,
    author_id: house.administrator.id,
    body: 'Text',
    created_at: new Date(),
  };
  const rows = Array.from({ length: 5_000 }, (_, index) => ({ ...common, title: `Post ${5_000 - index}.` }));
  await server.db.insertInto('posts').values(rows).execute();

  const page = await open(house.administrator, `/p/${house.id}/board`);
  let pagesFetched = 0;
  page.on('request', (request) => (pagesFetched += Number(request.url().includes('/posts?cursor='))));
  await button(page, /^Post 1\./).hover();
  expect(pagesFetched).toBe(0);

  const deepest = async () =>
    Math.max(...(await cards(page).allTextContents()).map((card) => parseInt(card.slice(5))));
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    expect(await deepest()).toBeGreaterThan(500);
  }).toPass({ intervals: [50] });
  expect(await cards(page).count()).toBeLessThan(60);
  expect(pagesFetched).toBeLessThan(15);
});
