import type { FastifyInstance } from 'fastify';

/** Nothing loads from another host, and no text can become a script. */
const WEBSITE_POLICY = [
  "default-src 'self'",
  // pdf.js decodes scans in WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  // Picked photos and the insides of a PDF are held in the browser's memory.
  ...['img-src', 'font-src', 'connect-src'].map((kind) => `${kind} 'self' blob: data:`),
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** The headers are fixed at start, so a request pays only for copying them. */
export function addSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
  const https = publicUrl.startsWith('https:');
  const everywhere = {
    'x-content-type-options': 'nosniff',
    ...(https && { 'strict-transport-security': 'max-age=31536000' }),
  };
  const api = { ...everywhere, 'content-security-policy': "default-src 'none'; frame-ancestors 'none'" };
  const website = {
    ...everywhere,
    'content-security-policy': WEBSITE_POLICY,
    'referrer-policy': 'no-referrer',
    'x-frame-options': 'DENY',
    'cross-origin-resource-policy': 'same-origin',
    'permissions-policy': 'geolocation=(), microphone=(), payment=()',
    // Browsers complain of this one on plain http.
    ...(https && { 'cross-origin-opener-policy': 'same-origin' }),
  };
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.url.startsWith('/api/') ? api : website);
    done();
  });
}
