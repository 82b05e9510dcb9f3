/** Calls the API over HTTP. `client.post(...)` gives the whole answer; `client.ok.post(...)` the body of a success. */
export function clientFor(url, token?) {
  async function call(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: json ? JSON.parse(bytes) : undefined,
    };
  }

  const methods = (send) => ({
    get: (path, headers?) => send('GET', path, undefined, headers),
    post: (path, body?, headers?) => send('POST', path, body, headers),
    put: (path, body?, headers?) => send('PUT', path, body, headers),
    patch: (path, body?, headers?) => send('PATCH', path, body, headers),
    delete: (path, headers?) => send('DELETE', path, undefined, headers),
    upload(bytes, name = 'file.pdf', headers?) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), name);
      return send('POST', '/files', form, headers);
    },
  });

  async function succeed(method, path, body, headers) {
    const answer = await call(method, path, body, headers);
    if (answer.status >= 300) throw new Error(`${method} ${path} gave ${answer.status}: ${answer.bytes}`);
    return answer.body ?? answer.bytes;
  }

  return { token, call, ...methods(call), ok: methods(succeed) };
}

/** `201` for a success, `409 slot_taken` for a refusal. */
export const outcome = ({ status, body }) => (status < 300 ? `${status}` : `${status} ${body.code}`);

/** How many answers had each outcome. */
export function tally(answers) {
  const counts = {};
  for (const answer of answers) counts[outcome(answer)] = (counts[outcome(answer)] ?? 0) + 1;
  return counts;
}
