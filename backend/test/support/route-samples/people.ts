import { randomUUID } from 'node:crypto';
import { on, onProperty } from './scene';

const newAddress = () => `${randomUUID()}@example.dk`;
const nothing = () => ({});

async function code({ server }) {
  const email = newAddress();
  await server.anonymous.ok.post('/auth/code', { email });
  return { email, code: await server.lastCode(email) };
}
const signIn = async (scene) => scene.nobody.ok.post('/auth/sign-in', await code(scene));
const withRefreshToken = async (scene) => ({
  body: { refresh_token: (await scene.record(signIn)).refresh_token },
});

const unit = ({ house }) => house.administrator.ok.post(`${house.path}/units`, { label: randomUUID() });
const invitation = ({ house }) =>
  house.administrator.ok.post(`${house.path}/members`, { email: newAddress(), role: 'resident' });

export const peopleSamples = {
  'GET /health': nothing,
  'GET /openapi.json': nothing,
  'POST /auth/code': () => ({ body: { email: newAddress() } }),
  'POST /auth/sign-in': async (scene) => ({ body: await scene.record(code) }),
  'POST /auth/refresh': withRefreshToken,
  'POST /auth/sign-out': withRefreshToken,
  'POST /auth/demo': () => ({ body: { role: 'administrator' } }),
  'POST /invitations/claim': nothing,
  'GET /me': nothing,
  'PATCH /me': () => ({ body: { display_name: 'Søren Ærø' } }),
  'DELETE /me': nothing,

  'POST /properties': () => ({ body: { name: 'E/F Nabohuset', type: 'owner_assoc' } }),
  'GET /properties/:id': onProperty(),
  'PATCH /properties/:id': onProperty({ body: { name: 'A/B Åhuset' } }),
  'GET /properties/:id/home': onProperty(),
  'GET /properties/:id/units': onProperty(),
  'POST /properties/:id/units': ({ house }) => ({ id: house.id, body: { label: randomUUID() } }),
  'POST /properties/:id/units/batch': onProperty({ body: { labels: ['8A', '8B'] } }),
  'PATCH /units/:id': (scene) => on(unit, { body: { label: randomUUID() } })(scene),
  'DELETE /units/:id': on(unit),

  'GET /properties/:id/members': onProperty(),
  'POST /properties/:id/members': ({ house }) => ({
    id: house.id,
    body: { email: newAddress(), role: 'caretaker' },
  }),
  'POST /members/:id/resend': on(invitation),
  'PATCH /members/:id': on(invitation, { body: { role: 'administrator' } }),
  'DELETE /members/:id': on(invitation),

  'POST /files'({ pdf }) {
    const body = new FormData();
    body.append('file', new Blob([pdf]), 'file.pdf');
    return { body };
  },
  'GET /files/:path (not yet attached)': async ({ upload, owner }) => ({ id: await upload(owner) }),
};
