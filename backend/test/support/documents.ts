import { makePdf } from './samples';

/** Uploads `bytes`, or a new PDF, and files it as a document of the building. */
export async function addDocument(house, { bytes, fileName, ...values } = {}) {
  const { file_path } = await house.administrator.ok.upload(bytes ?? (await makePdf()), fileName);
  return house.administrator.ok.post(`${house.path}/documents`, {
    title: 'Referat',
    folder: 'Minutes',
    file_path,
    ...values,
  });
}
