import { createHash } from 'node:crypto';
import { addDocument } from './documents';
import { makePdf } from './samples';

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Files a document and sends it to `signers`. Gives the request, with its `path` in the API. */
export async function sendForSigning(
  house,
  signers,
  { sender = house.administrator, document, expires_at, ...values } = {},
) {
  const { id: document_id } = document ?? (await addDocument(house, values));
  const request = await sender.ok.post(`${house.path}/signatures`, {
    document_id,
    signer_ids: signers.map(({ id }) => id),
    expires_at,
  });
  return { ...request, path: `/signatures/${request.id}` };
}

export const sign = (person, request, values?, headers?) =>
  person.post(
    `${request.path}/sign`,
    { typed_name: person.name, sha256: request.sha256, ...values },
    headers,
  );

export async function replaceFile({ administrator }, request, bytes?) {
  const { file_path } = await administrator.ok.upload(bytes ?? (await makePdf()));
  return administrator.ok.put(`/documents/${request.document_id}/file`, { file_path });
}

/** Opens a receipt with pdf.js, which had no part in making it. */
export async function readReceipt(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), stopAtErrors: true }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  const attached = (await pdf.getAttachments())?.['original.pdf']?.content;
  await pdf.destroy();
  return { pages, text: pages.join(' '), originalHash: attached && hashOf(attached) };
}
