import { storedFile } from '@resident/contract/schemas';
import { userRoute } from '../core/http/route';
import { readFile } from '../services/files/read-file';
import { receiveUpload } from '../services/files/receive-upload';
import { storeFile } from '../services/files/store-file';

export const fileRoutes = [
  userRoute({
    method: 'POST',
    url: '/files',
    summary: 'Upload a PDF, JPEG or PNG',
    upload: true,
    status: 201,
    response: storedFile,
    prepare: (call, { request }) => receiveUpload(call, request),
    handle: (call, _input, upload) => storeFile(call, upload),
  }),
  userRoute({
    method: 'GET',
    url: '/files/:path',
    summary: 'Download a file',
    produces: 'application/octet-stream',
    handle: (call, { request }) => readFile(call, (request.params as { path: string }).path),
  }),
];
