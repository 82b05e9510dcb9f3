import { expect, test } from 'vitest';
import { useServer } from '../support/use-server';

const server = useServer();

test('replies that race a closing neither reopen the request nor land after it', async () => {
  const house = await server.building();
  const sender = await house.add('resident', '1A');
  const request = { to_role: 'administrator', category: 'question', subject: 'x', body: 'x' };
  const path = `/contact-requests/${(await sender.ok.post(`${house.path}/contact-requests`, request)).id}`;
  const replies = () => Array.from({ length: 10 }, () => sender.post(`${path}/messages`, { body: 'x' }));

  const [early, closed, late] = [replies(), house.administrator.ok.post(`${path}/close`), replies()];
  const accepted = (await Promise.all([...early, ...late])).filter(({ status }) => status === 201);
  const { messages } = await closed;
  expect(messages).toHaveLength(accepted.length + 1);
  expect(await sender.ok.get(path)).toMatchObject({ status: 'closed', messages });
});
