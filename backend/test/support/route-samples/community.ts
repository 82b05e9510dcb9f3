import { DAY, HOUR } from '@resident/contract/time';
import { fileOf, on, onProperty } from './scene';

const TEXT = { body: 'Blue string.' };
const POST = { title: 'Lost keys', ...TEXT };
const REQUEST = { to_role: 'caretaker', category: 'repair', subject: 'Dripping tap', ...TEXT };

const post = async ({ house, owner, attachment }) =>
  owner.ok.post(`${house.path}/posts`, { ...POST, image_paths: [await attachment(owner, 'photo')] });
const comment = async (scene) =>
  scene.owner.ok.post(`/posts/${(await scene.record(post)).id}/comments`, TEXT);

function party({ server }) {
  const start = server.clock.now().getTime() + DAY;
  return { title: 'Party', starts_at: new Date(start).toJSON(), ends_at: new Date(start + HOUR).toJSON() };
}
const event = (scene) => scene.owner.ok.post(`${scene.house.path}/events`, party(scene));

const requestTo =
  (to_role) =>
  async ({ house, owner, attachment }) =>
    owner.ok.post(`${house.path}/contact-requests`, {
      ...REQUEST,
      to_role,
      photo_path: await attachment(owner, 'photo'),
    });
const [toCaretaker, toAdministrator] = [requestTo('caretaker'), requestTo('administrator')];

export const communitySamples = {
  'GET /properties/:id/posts': onProperty(),
  'POST /properties/:id/posts': onProperty({ body: POST }),
  'GET /posts/:id': on(post),
  'PATCH /posts/:id': on(post, { body: { pinned: true } }),
  'DELETE /posts/:id': on(post),
  'GET /posts/:id/comments': on(post),
  'POST /posts/:id/comments': on(post, { body: TEXT }),
  'DELETE /comments/:id': on(comment),
  'GET /files/:path (a post’s image)': fileOf(post, ({ image_paths }) => image_paths[0]),

  'GET /properties/:id/events': onProperty(),
  'POST /properties/:id/events': (scene) => ({ id: scene.house.id, body: party(scene) }),
  'GET /events/:id': on(event),
  'POST /events/:id/join': on(event),
  'DELETE /events/:id/join': on(event),
  'POST /events/:id/cancel': on(event),

  'GET /properties/:id/contacts': onProperty(),
  'GET /properties/:id/contact-requests': onProperty(),
  'GET /properties/:id/contact-requests (the inbox)': onProperty({ query: { box: 'inbox' } }),
  'POST /properties/:id/contact-requests': onProperty({ body: REQUEST }),
  'GET /contact-requests/:id (to the caretaker)': on(toCaretaker),
  'GET /contact-requests/:id (to the administrator)': on(toAdministrator),
  'POST /contact-requests/:id/messages (to the caretaker)': on(toCaretaker, { body: TEXT }),
  'POST /contact-requests/:id/close (to the caretaker)': on(toCaretaker),
  'GET /files/:path (a photo for the caretaker)': fileOf(
    toCaretaker,
    ({ messages }) => messages[0].photo_path,
  ),
};
