import { MINUTE } from '@resident/contract/time';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { allPages } from '../support/all-pages';
import { outcome } from '../support/client';
import { makePdf, makePhoto } from '../support/samples';
import { useServer } from '../support/use-server';

const server = useServer();
let house, board, sara, ole;
beforeEach(async () => {
  house = await server.building();
  board = `${house.path}/posts`;
  sara = await house.add('resident', '1A', { name: 'Sara Lund' });
  ole = await house.add('resident', '1B', { name: 'Ole Vik' });
});

const write = (person, values?) =>
  person.ok.post(board, { title: 'Lost keys', body: 'Blue string.', ...values });
const titles = (posts) => posts.map(({ title }) => title);
const photoBy = async (person, ...size) =>
  (await person.ok.upload(await makePhoto(...size).toBuffer())).file_path;

test('pinned posts come first, then the newest; Home has the three newest whatever is pinned', async () => {
  const posts = [];
  for (const title of ['a', 'b', 'c', 'd']) {
    server.clock.advance(MINUTE);
    posts.push(await write(sara, { title }));
  }
  await house.administrator.ok.patch(`/posts/${posts[0].id}`, { pinned: true });
  expect(titles(await allPages(ole, board))).toEqual(['a', 'd', 'c', 'b']);
  expect(titles((await ole.ok.get(`${house.path}/home`)).posts)).toEqual(['d', 'c', 'b']);
  await house.administrator.ok.patch(`/posts/${posts[0].id}`, { pinned: false });
  expect(titles(await allPages(ole, board))).toEqual(['d', 'c', 'b', 'a']);
});

test('paging gives each post once, across the pinned ones and within one millisecond', async () => {
  const common = { property_id: house.id, author_id: sara.id, body: 'x', created_at: server.clock.now() };
  const rows = Array.from({ length: 130 }, (_, n) => ({ ...common, title: `${n}`, pinned: n % 2 === 0 }));
  await server.db.insertInto('posts').values(rows).execute();
  const expected = rows.reverse().sort((a, b) => b.pinned - a.pinned);
  expect(titles(await allPages(ole, board))).toEqual(titles(expected));
  expect(outcome(await ole.get(`${board}?cursor=nonsense`))).toBe('400 invalid');
});

test('title, body, images and comments keep to their limits', async () => {
  const { id } = await write(sara, { title: 'æ'.repeat(120), body: 'ø'.repeat(5000) });
  const faults = async (path, body) => Object.keys((await sara.post(path, body)).body.fields ?? {});
  expect(await faults(board, { title: ' ', body: '\n' })).toEqual(['title', 'body']);
  expect(await faults(board, { title: 'x'.repeat(121), body: 'x'.repeat(5001) })).toEqual(['title', 'body']);
  const five = await Promise.all([1, 2, 3, 4, 5].map(() => photoBy(sara)));
  expect(await faults(board, { title: 'x', body: 'x', image_paths: five })).toEqual(['image_paths']);
  expect((await write(sara, { image_paths: five.slice(1) })).image_paths).toEqual(five.slice(1));
  expect(await faults(`/posts/${id}/comments`, { body: 'x'.repeat(2000) })).toEqual([]);
  expect(await faults(`/posts/${id}/comments`, { body: 'x'.repeat(2001) })).toEqual(['body']);
  expect(await faults(`/posts/${id}/comments`, { body: ' ' })).toEqual(['body']);
});

test('an image over 2,000 px is replaced by a smaller one, once, and the others stay as they are', async () => {
  const sent = [await photoBy(sara, 1500, 3000), await photoBy(sara, 2000, 100)];
  const send = () =>
    sara.ok.post(board, { title: 'x', body: 'x', image_paths: sent }, { 'idempotency-key': 'k' });
  const post = await send();
  expect(await send()).toEqual(post);
  expect(post.image_paths[1]).toBe(sent[1]);
  const smaller = await sharp(await ole.ok.get(`/files/${post.image_paths[0]}`)).metadata();
  expect(smaller).toMatchObject({ width: 1000, height: 2000 });
  expect(outcome(await ole.get(`/files/${sent[0]}`))).toBe('404 not_found');
});

test('a PDF, a neighbour’s upload or a repeat is refused, and the good image can still be used', async () => {
  const good = await photoBy(sara, 2400, 100);
  for (const bad of [(await sara.ok.upload(await makePdf())).file_path, await photoBy(ole), good]) {
    const { body } = await sara.post(board, { title: 'x', body: 'x', image_paths: [good, bad] });
    expect(Object.keys(body.fields)).toEqual(['image_paths']);
  }
  expect((await write(sara, { image_paths: [good] })).image_paths).toHaveLength(1);
});

test('comments are listed oldest first, counted, and deleted by their author or staff', async () => {
  const { id } = await write(sara);
  const path = `/posts/${id}/comments`;
  const written = [];
  for (let n = 0; n < 52; n++) written.push(await ole.ok.post(path, { body: `${n}` }));
  expect(await allPages(ole, path)).toEqual(written);

  expect(outcome(await sara.delete(`/comments/${written[0].id}`))).toBe('403 forbidden');
  await ole.ok.delete(`/comments/${written[0].id}`);
  await house.administrator.ok.delete(`/comments/${written[1].id}`);
  expect((await sara.ok.get(path)).items[0]).toMatchObject({ body: '2', can_delete: false });
  expect((await sara.ok.get(board)).items[0].comment_count).toBe(50);
});

test('nothing of a deleted post can be read, in the app or in the database', async () => {
  const { id, image_paths } = await write(sara, { image_paths: [await photoBy(sara)] });
  await ole.ok.post(`/posts/${id}/comments`, { body: 'Mine!' });
  expect(outcome(await ole.delete(`/posts/${id}`))).toBe('403 forbidden');
  await sara.ok.delete(`/posts/${id}`);

  const answers = await Promise.all([
    sara.get(`/posts/${id}`),
    sara.get(`/posts/${id}/comments`),
    sara.get(`/files/${image_paths[0]}`),
    sara.post(`/posts/${id}/comments`, { body: 'x' }),
    house.administrator.patch(`/posts/${id}`, { pinned: true }),
  ]);
  expect(answers.map(outcome)).toEqual(Array(5).fill('404 not_found'));
  expect(await allPages(ole, board)).toEqual([]);
  expect((await ole.ok.get(`${house.path}/home`)).posts).toEqual([]);
  expect(
    await server.db.selectFrom('posts').select(['title', 'body']).where('id', '=', id).execute(),
  ).toEqual([{ title: '', body: '' }]);
  expect(await server.db.selectFrom('comments').selectAll().where('post_id', '=', id).execute()).toEqual([]);
});

test('what someone wrote stays without their name when they are removed or delete their account', async () => {
  const { id, author_name } = await write(sara);
  expect(author_name).toBe('Sara Lund');
  await ole.ok.post(`/posts/${id}/comments`, { body: 'Found them.' });
  await house.administrator.ok.delete(`/members/${sara.memberId}`);
  await ole.ok.delete('/me');
  expect(await allPages(house.administrator, board)).toMatchObject([
    { title: 'Lost keys', author_name: null },
  ]);
  expect(await allPages(house.administrator, `/posts/${id}/comments`)).toMatchObject([
    { body: 'Found them.', author_name: null },
  ]);
});
