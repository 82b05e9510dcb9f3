import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { MAX_FOLDERS } from '@resident/contract/documents';
import { PAGE_SIZE } from '@resident/contract/limits';
import { DAY, MINUTE } from '@resident/contract/time';
import { expect, test } from 'vitest';
import { outcome } from '../support/client';
import { addDocument } from '../support/documents';
import { makePdf, makePhoto } from '../support/samples';
import { useServer } from '../support/use-server';

const server = useServer();

const titles = async (person, house, query = {}) =>
  (await person.ok.get(`${house.path}/documents?${new URLSearchParams(query)}`)).items.map(
    ({ title }) => title,
  );

test('a document keeps its Danish title, and downloads byte for byte under its Danish name', async () => {
  const house = await server.building();
  const resident = await house.add('resident', '1A');
  const bytes = await makePdf();
  const title = 'Årsrapport 2026 – A/B Søgården';
  const added = await addDocument(house, { title, bytes, fileName: 'Vedtægter – Søgården.PDF' });
  expect(await resident.ok.get(`/documents/${added.id}`)).toEqual(added);
  expect(added).toMatchObject({
    title,
    unit_id: null,
    uploaded_by: house.administrator.id,
    file_name: 'Vedtægter – Søgården.pdf',
    file_size: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
  expect((await resident.ok.get(`/files/${added.file_path}`)).equals(bytes)).toBe(true);
});

test('lists are newest first, and narrow by scope, folder and title', async () => {
  const house = await server.building();
  const resident = await house.add('resident', '1A');
  for (const values of [
    { title: 'Vedtægter', folder: 'Bylaws' },
    { title: 'Årsmøde 100%', folder: 'Minutes' },
    { title: 'Andelsbevis', folder: 'Andele', unit_id: resident.unitId },
  ]) {
    server.clock.advance(MINUTE);
    await addDocument(house, values);
  }
  expect(await titles(resident, house)).toEqual(['Andelsbevis', 'Årsmøde 100%', 'Vedtægter']);
  expect(await titles(resident, house, { scope: 'mine' })).toEqual(['Andelsbevis']);
  expect(await titles(resident, house, { scope: 'property' })).toEqual(['Årsmøde 100%', 'Vedtægter']);
  expect(await titles(resident, house, { folder: 'Bylaws' })).toEqual(['Vedtægter']);
  for (const search of ['åRSMØDE', '%', ' møde  100'])
    expect(await titles(resident, house, { search })).toEqual(['Årsmøde 100%']);
  expect(await titles(resident, house, { search: "_'\0" })).toEqual([]);
  expect(await titles(house.administrator, house, { scope: 'mine', search: '1a' })).toEqual(['Andelsbevis']);
});

test('pages give each document once, also when all were added in the same instant', async () => {
  const house = await server.building();
  const resident = await house.add('resident', '1A');
  const bytes = await makePdf();
  server.clock.advance(0);
  const added = await Promise.all(
    Array.from({ length: PAGE_SIZE + 6 }, (_, n) =>
      addDocument(house, { bytes, unit_id: n % 2 ? resident.unitId : null }),
    ),
  );
  const first = await resident.ok.get(`${house.path}/documents`);
  const second = await resident.ok.get(`${house.path}/documents?cursor=${first.next_cursor}`);
  expect([first.items.length, second.next_cursor]).toEqual([PAGE_SIZE, null]);
  const ids = (items) => items.map(({ id }) => id).sort();
  expect(ids([...first.items, ...second.items])).toEqual(ids(added));
  expect(outcome(await resident.get(`${house.path}/documents?cursor=nonsense`))).toBe('400 invalid');
});

test('folders are the standard ones and the property’s own, spelt one way', async () => {
  const house = await server.building();
  const resident = await house.add('resident', '1A');
  for (const folder of ['Årsrapporter', 'Drift', ' drift ', 'minutes']) await addDocument(house, { folder });
  await addDocument(house, { folder: 'Restancer', unit_id: await house.unit('1B') });
  const folders = async (person) => (await person.ok.get(`${house.path}/document-folders`)).items;
  expect(await folders(resident)).toEqual([
    { name: 'Bylaws', property_wide: false },
    { name: 'Minutes', property_wide: true },
    { name: 'Budgets', property_wide: false },
    { name: 'Drift', property_wide: true },
    { name: 'Årsrapporter', property_wide: true },
  ]);
  expect(await folders(house.administrator)).toContainEqual({ name: 'Restancer', property_wide: false });
});

test('folders beyond the limit are refused, and the upload can still be filed', async () => {
  const house = await server.building();
  const bytes = await makePdf();
  await Promise.all(
    Array.from({ length: MAX_FOLDERS - 3 }, (_, n) => addDocument(house, { bytes, folder: `Mappe ${n}` })),
  );
  const { file_path } = await house.administrator.ok.upload(bytes);
  const add = (folder) =>
    house.administrator.post(`${house.path}/documents`, { title: 'A', folder, file_path });
  expect((await add('En til')).body.fields.folder).toContain(`at most ${MAX_FOLDERS} folders`);
  expect(outcome(await add('Mappe 7'))).toBe('201');
});

test('bad input is refused beside its field', async () => {
  const [house, other] = [await server.building(), await server.building()];
  const { file_path } = await house.administrator.ok.upload(await makePdf());
  const add = (values) =>
    house.administrator.post(`${house.path}/documents`, { title: 'A', folder: 'B', file_path, ...values });
  const fields = async (values) => Object.keys((await add(values)).body.fields);
  expect(await fields({ title: ' ', folder: 'x'.repeat(61) })).toEqual(['title', 'folder']);
  const foreign = await other.administrator.ok.upload(await makePdf());
  expect(await fields({ file_path: foreign.file_path })).toEqual(['file_path']);
  expect(outcome(await add({ unit_id: await other.unit('1A') }))).toBe('404 not_found');
  expect(outcome(await add())).toBe('201');
  expect(await fields()).toEqual(['file_path']);
});

test('replacing stores a new file and hash, and the earlier file goes', async () => {
  const house = await server.building();
  const resident = await house.add('resident', '1A');
  const before = await addDocument(house);
  const photo = await house.administrator.ok.upload(await makePhoto().toBuffer(), 'scan.jpg');
  const after = await house.administrator.ok.put(`/documents/${before.id}/file`, {
    file_path: photo.file_path,
  });
  expect(after).toMatchObject({ id: before.id, sha256: photo.sha256, file_type: 'image/jpeg' });
  expect([before.replaced_at, after.replaced_at]).toEqual([null, expect.any(String)]);
  expect(outcome(await resident.get(`/files/${before.file_path}`))).toBe('404 not_found');

  server.clock.advance(DAY);
  await server.runJobs();
  expect(fs.existsSync(server.runtime.files.locate(before.file_path))).toBe(false);
  expect(outcome(await resident.get(`/files/${after.file_path}`))).toBe('200');
});

test('deleting removes the document and its file, and frees its unit', async () => {
  const house = await server.building();
  const { administrator } = house;
  const { id, file_path, unit_id } = await addDocument(house, { unit_id: await house.unit('1A') });
  expect(outcome(await administrator.delete(`/units/${unit_id}`))).toBe('409 unit_in_use');
  await administrator.ok.delete(`/documents/${id}`);
  for (const path of [`/documents/${id}`, `/files/${file_path}`])
    expect(outcome(await administrator.get(path))).toBe('404 not_found');
  expect(outcome(await administrator.delete(`/units/${unit_id}`))).toBe('204');
});

test('only staff add, replace, share and delete', async () => {
  const house = await server.building();
  async function attempts(person) {
    const { id } = await addDocument(house);
    const file = async () => ({ file_path: (await person.ok.upload(await makePdf())).file_path });
    return [
      await person.post(`${house.path}/documents`, { title: 'A', folder: 'B', ...(await file()) }),
      await person.put(`/documents/${id}/file`, await file()),
      await person.post(`/documents/${id}/share`),
      await person.delete(`/documents/${id}`),
    ].map(({ status }) => status);
  }
  expect(await attempts(await house.add('caretaker'))).toEqual([201, 200, 200, 204]);
  for (const role of ['resident', 'board'])
    expect(await attempts(await house.add(role, '1A'))).toEqual([403, 403, 403, 403]);
  expect(await attempts((await server.building()).administrator)).toEqual([404, 404, 404, 404]);
});
