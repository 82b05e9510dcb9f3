import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { makePdf } from '../support/samples';
import { createSite, ENGINES } from './support/site';

test.each(ENGINES)(
  'SIGTERM lets an upload finish, takes no new calls, and then exits (%s)',
  async (engine) => {
    const site = await createSite(engine);
    const server = await site.start();
    const { administrator } = await site.setUp();
    const pdf = Buffer.concat([await makePdf(), Buffer.alloc(100_000, ' ')]);
    const form = new FormData();
    form.append('file', new Blob([pdf]), 'referat.pdf');
    const encoded = new Response(form);
    const body = Buffer.from(await encoded.arrayBuffer());
    const upload = http.request(`${site.url}/api/files`, {
      method: 'POST',
      headers: {
        'content-type': encoded.headers.get('content-type'),
        authorization: `Bearer ${administrator.token}`,
      },
    });
    upload.write(body.subarray(0, 50_000));
    await vi.waitUntil(() => fs.readdirSync(path.join(site.dataDir, 'files/incoming')).length > 0, 10_000);

    const exited = server.stop();
    await vi.waitFor(() => expect(site.anonymous.get('/health')).rejects.toThrow(), 10_000);
    const [answer] = await once(upload.end(body.subarray(50_000)), 'response');
    expect(answer.statusCode).toBe(201);
    const { file_path } = await json(answer);
    expect(await exited).toBe(0);

    await site.start();
    expect((await administrator.ok.get(`/files/${file_path}`)).equals(pdf)).toBe(true);
  },
);
