import { addDocument } from '../documents';
import { fileOf, on, onProperty } from './scene';

const document = ({ house, pdf }) => addDocument(house, { bytes: pdf });
const unitDocument = ({ house, pdf, owner }) => addDocument(house, { bytes: pdf, unit_id: owner.unitId });

const toOwner = async (scene, make) => ({
  document_id: (await scene.record(make)).id,
  signer_ids: [scene.owner.id],
});
const sendToOwner = (make) => async (scene) => ({ id: scene.house.id, body: await toOwner(scene, make) });

/** From the board member to the owner. */
const request = async (scene) =>
  scene.board.ok.post(`${scene.house.path}/signatures`, await toOwner(scene, document));
const signing = ({ sha256 }) => ({ typed_name: 'Søren Ærø', sha256 });

async function signedRequest(scene) {
  const open = await request(scene);
  return scene.owner.ok.post(`/signatures/${open.id}/sign`, signing(open));
}

export const documentSamples = {
  'GET /properties/:id/documents': onProperty(),
  'GET /properties/:id/document-folders': onProperty(),
  'POST /properties/:id/documents': async ({ house, upload }, caller) => ({
    id: house.id,
    body: { title: 'Vedtægter', folder: 'Bylaws', file_path: await upload(caller) },
  }),
  'GET /documents/:id': on(document),
  'GET /documents/:id (the owner’s unit’s)': on(unitDocument),
  'PUT /documents/:id/file': async (scene, caller) =>
    on(document, { body: { file_path: await scene.upload(caller) } })(scene),
  'POST /documents/:id/share': on(unitDocument),
  'DELETE /documents/:id': on(document),
  'GET /files/:path (a document)': fileOf(document),
  'GET /files/:path (the owner’s unit’s document)': fileOf(unitDocument),

  'GET /properties/:id/signatures': onProperty(),
  'GET /documents/:id/signers': on(document),
  'GET /documents/:id/signers (the owner’s unit’s)': on(unitDocument),
  'POST /properties/:id/signatures': sendToOwner(document),
  'POST /properties/:id/signatures (the owner’s unit’s document)': sendToOwner(unitDocument),
  'GET /signatures/:id': on(request),
  'POST /signatures/:id/opened': on(request),
  'POST /signatures/:id/sign': async (scene) =>
    on(request, { body: signing(await scene.record(request)) })(scene),
  'POST /signatures/:id/decline': on(request, { body: { reason: 'Wrong date' } }),
  'POST /signatures/:id/withdraw': on(request),
  'POST /signatures/:id/remind': on(request),
  'GET /signatures/:id/receipt.pdf': on(signedRequest),
};
