import { describe, expect, test } from 'vitest';
import Fastify from 'fastify';
import { addSecurityHeaders } from '../../core/http/security-headers';

async function headersOf(publicUrl, url) {
  const app = Fastify();
  addSecurityHeaders(app, publicUrl);
  return (await app.inject(url)).headers;
}

describe('security headers', () => {
  test('the website may load from no other host, and run no inline script', async () => {
    const policy = (await headersOf('https://hus.example.dk', '/p/1/home'))['content-security-policy'];
    expect(policy).toContain("default-src 'self'; script-src 'self' 'wasm-unsafe-eval';");
    expect(policy).not.toMatch(/\*|https?:/);
  });

  test('an answer from the API can run nothing', async () => {
    expect(await headersOf('https://hus.example.dk', '/api/files/x')).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
  });

  test('plain http on a local network is not pushed to https', async () => {
    const headers = JSON.stringify(await headersOf('http://192.168.1.10:8080', '/'));
    expect(headers).not.toMatch(/strict-transport|upgrade-insecure|opener-policy/);
  });
});
