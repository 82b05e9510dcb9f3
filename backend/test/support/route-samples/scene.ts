import { makePdf, makePhoto } from '../samples';

/** `owner` is the resident whose booking, post, unit document or request the records are; `resident` is a neighbour. */
export const MEMBERS = ['owner', 'resident', 'board', 'administrator', 'caretaker'];
export const CALLERS = ['nobody', 'outsider', 'removed', ...MEMBERS];

const files = { pdf: makePdf(), photo: makePhoto().toBuffer() };

/** A co-op with one caller of each kind. Its first administrator, `house.administrator`, only sets the stage. */
export async function createScene(server) {
  const house = await server.building();
  const people = {
    nobody: server.anonymous,
    outsider: await (await server.building()).add('administrator'),
    removed: await house.add('administrator', 'removed'),
    owner: await house.add('resident', 'owner'),
  };
  for (const role of MEMBERS.slice(1)) people[role] = await house.add(role, role);
  const onBoard = await house.add('board', 'removed', { person: people.removed });
  for (const { memberId } of [people.removed, onBoard])
    await house.administrator.ok.delete(`/members/${memberId}`);

  const records = new Map();
  const scene = {
    ...people,
    server,
    house,
    /** What `make` gives, made at first mention. */
    record(make) {
      if (!records.has(make)) records.set(make, make(scene));
      return records.get(make);
    },
    /** The path of a file that `person` has uploaded. Those who cannot upload name someone else's. */
    async upload(person, kind = 'pdf') {
      const uploader = person === people.nobody || person === people.removed ? house.administrator : person;
      const key = `${uploader.id} ${kind}`;
      if (!records.has(key)) records.set(key, uploader.ok.upload(await files[kind]));
      return (await records.get(key)).file_path;
    },
    /** As `upload`, for a file that a record is about to use up. */
    attachment: async (person, kind = 'pdf') => (await person.ok.upload(await files[kind])).file_path,
    pdf: await files.pdf,
    /** A write that succeeded may have used its records up. One that was refused must have left them usable. */
    forgetRecords: () => records.clear(),
  };
  return scene;
}

/** A sample whose `:id` is that of a record. */
export const on = (make, rest?) => async (scene) => ({ id: (await scene.record(make)).id, ...rest });

/** A sample whose `:id` is the property's. */
export const onProperty = (rest?) => (scene) => ({ id: scene.house.id, ...rest });

/** A sample that downloads the file of a record. */
export const fileOf =
  (make, pathIn = (record) => record.file_path) =>
  async (scene) => ({
    id: pathIn(await scene.record(make)),
  });
