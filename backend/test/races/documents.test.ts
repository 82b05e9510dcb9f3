import { expect, test } from 'vitest';
import { addDocument } from '../support/documents';
import { makePdf } from '../support/samples';
import { useServer } from '../support/use-server';

const server = useServer();

test('replacements and a deletion at once leave no file behind', async () => {
  const house = await server.building();
  const { administrator } = house;
  for (let round = 0; round < 10; round++) {
    const { id } = await addDocument(house);
    const uploads = await Promise.all([1, 2, 3].map(async () => administrator.ok.upload(await makePdf())));
    const calls = uploads.map(
      ({ file_path }) =>
        () =>
          administrator.put(`/documents/${id}/file`, { file_path }),
    );
    calls.splice(round % 4, 0, () => administrator.delete(`/documents/${id}`));
    const answers = await Promise.all(calls.map((call) => call()));
    expect(answers.filter(({ status }) => ![200, 204, 404].includes(status))).toEqual([]);
  }
  expect(await server.db.selectFrom('files').selectAll().where('purpose', '=', 'document').execute()).toEqual(
    [],
  );
});

test('two spellings of a new folder at once make one folder', async () => {
  const house = await server.building();
  const added = await Promise.all(
    ['Drift', 'drift', 'DRIFT'].map((folder) => addDocument(house, { folder })),
  );
  expect(new Set(added.map(({ folder }) => folder)).size).toBe(1);
});
