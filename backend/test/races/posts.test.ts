import { expect, test } from 'vitest';
import { tally } from '../support/client';
import { useServer } from '../support/use-server';

const server = useServer();
const times = (count, send) => Array.from({ length: count }, send);

async function newPost() {
  const { path, administrator } = await server.building();
  const { id } = await administrator.ok.post(`${path}/posts`, { title: 'x', body: 'x' });
  return { id, administrator, comment: () => administrator.post(`/posts/${id}/comments`, { body: 'x' }) };
}

test('the comment count stays true when comments are written and deleted at once', async () => {
  const { id, administrator, comment } = await newPost();
  const { body: first } = await comment();
  const answers = await Promise.all([
    ...times(5, () => administrator.delete(`/comments/${first.id}`)),
    ...times(20, comment),
  ]);
  expect(tally(answers)).toEqual({ 201: 20, 204: 1, '404 not_found': 4 });
  expect((await administrator.ok.get(`/posts/${id}`)).comment_count).toBe(20);
});

test('no comment outlives a post that is deleted while people write', async () => {
  const { id, administrator, comment } = await newPost();
  const answers = await Promise.all([
    ...times(10, comment),
    administrator.delete(`/posts/${id}`),
    ...times(10, comment),
  ]);
  expect(answers.filter(({ status }) => ![201, 404].includes(status))).toMatchObject([{ status: 204 }]);
  expect(await server.db.selectFrom('comments').select('id').where('post_id', '=', id).execute()).toEqual([]);
});
