import { describe, expect, test } from 'vitest';
import { outcome } from '../support/client';
import { addDocument } from '../support/documents';
import { useServer } from '../support/use-server';

const server = useServer();

describe('properties', () => {
  test('only administrators create more, and the set-up key is dead by then', async () => {
    const house = await server.building();
    const resident = await house.add('resident', '1A');
    const values = { name: 'Nabohuset', type: 'rental', setup_key: server.config.setupKey };
    expect(outcome(await resident.post('/properties', values))).toBe('403 forbidden');
    expect(outcome(await house.administrator.post('/properties', values))).toBe('201');
  });

  test('the type is fixed, and a rental has no board role', async () => {
    const { administrator, path, add } = await server.building({ type: 'rental' });
    expect((await administrator.ok.patch(path, { type: 'coop' })).type).toBe('rental');
    const { body } = await administrator.post(`${path}/members`, { email: 'a@example.dk', role: 'board' });
    expect(body.fields).toEqual({ role: 'A rental property has no board.' });
    const tenant = await add('resident', '1A');
    expect(outcome(await administrator.patch(`/members/${tenant.memberId}`, { role: 'board' }))).toBe(
      '400 invalid',
    );
  });

  test('Home leads a new administrator through the first steps', async () => {
    const house = await server.building();
    const steps = async () => (await house.administrator.ok.get(`${house.path}/home`)).setup_steps;
    expect(await steps()).toEqual(['units', 'members', 'resources']);
    const resident = await house.add('resident', '1A');
    expect(await steps()).toEqual(['resources']);
    expect((await resident.ok.get(`${house.path}/home`)).setup_steps).toEqual([]);
  });
});

describe('units', () => {
  test('each label exists once, and they sort as Danes expect', async () => {
    const { administrator, path } = await server.building();
    await administrator.ok.post(`${path}/units/batch`, {
      labels: ['Åhus', '10A', '2B', '2 b', 'Ærø', 'Øst', 'Z', 'St. tv.', 'kld.'],
    });
    expect(outcome(await administrator.post(`${path}/units`, { label: ' 2b ' }))).toBe('409 unit_exists');
    const { items } = await administrator.ok.get(`${path}/units`);
    expect(items.map(({ label }) => label)).toEqual([
      'kld.',
      'St. tv.',
      '2B',
      '10A',
      'Z',
      'Ærø',
      'Øst',
      'Åhus',
    ]);
  });

  test('a unit can be renamed, and deleted while unused', async () => {
    const { administrator, add, unit } = await server.building();
    const { unitId } = await add('resident', '1A');
    expect((await administrator.ok.patch(`/units/${unitId}`, { label: 'st. tv' })).label).toBe('st. tv');
    expect(outcome(await administrator.delete(`/units/${unitId}`))).toBe('409 unit_in_use');
    expect(outcome(await administrator.delete(`/units/${await unit('typo')}`))).toBe('204');
  });
});

describe('members', () => {
  test('an invitation is mailed, can be resent, and is not given twice', async () => {
    const { administrator, path } = await server.building();
    const invitation = { email: 'new@example.dk', role: 'caretaker' };
    const { id } = await administrator.ok.post(`${path}/members`, invitation);
    expect((await server.mailTo(invitation.email))[0].subject).toBe('You are invited to A/B Søgården');
    await administrator.ok.post(`/members/${id}/resend`);
    expect(await server.mailTo(invitation.email)).toHaveLength(2);
    expect(outcome(await administrator.post(`${path}/members`, invitation))).toBe('409 already_member');
  });

  test('another property’s unit cannot be given', async () => {
    const [house, other] = [await server.building(), await server.building()];
    const invitation = { email: 'x@example.dk', role: 'resident', unit_id: await other.unit('1A') };
    expect(outcome(await house.administrator.post(`${house.path}/members`, invitation))).toBe(
      '404 not_found',
    );
  });

  test('a removed member loses access at the next request, and cannot claim it back', async () => {
    const house = await server.building();
    const resident = await house.add('resident', '1A');
    await house.administrator.ok.delete(`/members/${resident.memberId}`);
    await resident.ok.post('/invitations/claim');
    expect(outcome(await resident.get(`${house.path}/home`))).toBe('403 membership_removed');
  });

  test('rights add up over memberships', async () => {
    const house = await server.building();
    const treasurer = await house.add('board', '1A');
    expect(outcome(await treasurer.get(`${house.path}/members`))).toBe('403 forbidden');
    await house.add('administrator', undefined, { person: treasurer });
    expect(outcome(await treasurer.get(`${house.path}/members`))).toBe('200');
  });

  test('taking over a unit removes its household', async () => {
    const house = await server.building();
    const [leaver, neighbour] = [await house.add('resident', '1A'), await house.add('resident', '1B')];
    const invitation = {
      email: 'buyer@example.dk',
      role: 'resident',
      unit_id: leaver.unitId,
      takes_over: true,
    };
    await house.administrator.ok.post(`${house.path}/members`, invitation);
    expect(outcome(await leaver.get(house.path))).toBe('403 membership_removed');
    expect(outcome(await neighbour.get(house.path))).toBe('200');
  });

  test('taking over from a household that never signed in keeps its papers from the newcomer', async () => {
    const house = await server.building();
    const unit_id = await house.unit('1A');
    const invite = (values) =>
      house.administrator.ok.post(`${house.path}/members`, { role: 'resident', unit_id, ...values });
    await invite({ email: 'never-came@example.dk' });
    const { file_path } = await addDocument(house, { unit_id });
    const buyer = await server.signIn();
    await invite({ email: buyer.email, takes_over: true });
    await buyer.ok.post('/invitations/claim');
    expect(outcome(await buyer.get(`/files/${file_path}`))).toBe('404 not_found');
  });

  test('the last administrator stays', async () => {
    const { administrator } = await server.building();
    const own = `/members/${administrator.memberId}`;
    for (const answer of [
      await administrator.delete(own),
      await administrator.patch(own, { role: 'board' }),
      await administrator.delete('/me'),
    ]) {
      expect(outcome(answer)).toBe('409 last_administrator');
    }
  });

  test('changes to the board and to the approvals needed are recorded, for good', async () => {
    const house = await server.building();
    const mette = await house.add('board', '1A', { name: 'Mette Holm' });
    await house.administrator.ok.patch(house.path, { approvals_required: 3 });
    await house.administrator.ok.patch(`/members/${mette.memberId}`, { role: 'resident' });
    const changes = server.db
      .selectFrom('governance_changes')
      .selectAll()
      .where('property_id', '=', house.id);
    expect(await changes.orderBy('id').execute()).toMatchObject([
      { kind: 'board_joined', person_name: 'Mette Holm', actor_name: 'Anne Kjær' },
      { kind: 'approvals_required', old_value: 2, new_value: 3, actor_name: 'Anne Kjær' },
      { kind: 'board_left', person_name: 'Mette Holm', actor_name: 'Anne Kjær' },
    ]);
    await expect(server.db.deleteFrom('governance_changes').execute()).rejects.toThrow('append-only');
  });

  test('deleting the account erases the person and ends their sign-ins', async () => {
    const house = await server.building();
    const sara = await house.add('resident', '1A', { name: 'Sara Lund' });
    await sara.ok.patch('/me', { phone: '+45 20 12 34 56' });
    await sara.ok.delete('/me');
    expect(outcome(await sara.get('/me'))).toBe('401 unauthenticated');
    for (const table of ['users', 'memberships', 'mail_queue']) {
      const stored = JSON.stringify(await server.db.selectFrom(table).selectAll().execute());
      for (const trace of [sara.email, 'Sara Lund', '20 12 34 56']) expect(stored).not.toContain(trace);
    }
  });
});
