import { DAY } from '@resident/contract/time';
import { clientFor } from '../../../../backend/test/support/client';
import { addDocument } from '../../../../backend/test/support/documents';
import { withBoard } from '../../../../backend/test/support/invoices';
import { addResource } from '../../../../backend/test/support/laundry';
import { makePdf, makePhoto } from '../../../../backend/test/support/samples';
import { startTestServer } from '../../../../backend/test/support/server';
import { sendForSigning } from '../../../../backend/test/support/signing';
import { compileStyles } from './styles.mjs';

const styles = { ios: compileStyles('ios'), android: compileStyles('android') };

export const server = await startTestServer();

export const errands = {
  /** A building where Mette, who is on the board, has a washer to book, an invoice to decide and minutes to sign. */
  async building() {
    const house = await withBoard(await server.building(), 0);
    const mette = await house.add('board', '2B', { name: 'Mette Hansen' });
    const document = await addDocument(house, { title: 'Minutes of the spring meeting' });
    const washer = await addResource(house);
    return {
      url: server.url,
      id: house.id,
      path: house.path,
      mette,
      neighbour: await house.add('board', '3A', { name: 'Jonas Berg' }),
      administrator: house.administrator,
      washer,
      document,
      invoice: await house.enter(),
      request: await sendForSigning(house, [mette], { document }),
    };
  },
  /** Something to show on the other screens too. */
  async furnish({ id, path, mette, administrator }) {
    const [resident, staff] = [mette, administrator].map(({ token }) => clientFor(server.url, token).ok);
    const photo = async () => (await resident.upload(await makePhoto().toBuffer(), 'photo.jpg')).file_path;
    const inDays = (days) => new Date(Date.now() + days * DAY).toJSON();
    const body = 'By the bicycle shed.';
    await staff.put('/accounts', {
      property_id: id,
      year: 2026,
      lines: [
        { category: 'Rent', kind: 'income', amount_ore: 900_000 },
        { category: 'Heating', kind: 'expense', amount_ore: 400_000 },
      ],
      report_path: (await staff.upload(await makePdf())).file_path,
    });
    return {
      post: await resident.post(`${path}/posts`, { title: 'Lost keys', body, image_paths: [await photo()] }),
      event: await resident.post(`${path}/events`, {
        title: 'Yard party',
        starts_at: inDays(1),
        ends_at: inDays(2),
      }),
      thread: await resident.post(`${path}/contact-requests`, {
        to_role: 'administrator',
        category: 'repair',
        subject: 'Dripping tap',
        body,
        photo_path: await photo(),
      }),
    };
  },
  api: (person, method, path, body) =>
    clientFor(server.url, person.token).ok[method](path, body ?? undefined),
  lastCode: server.lastCode,
  photo: async () => (await makePhoto().toBuffer()).toString('base64'),
  styles: (platform) => styles[platform],
};
