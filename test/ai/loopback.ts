import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
// eslint-disable-next-line @react-native/no-deep-imports -- a phone has it as a global, and Jest does not
import PhoneFormData from 'react-native/Libraries/Network/FormData';

/** A server on this machine that records requests and answers as it is told. */
export async function startLoopback() {
  const loopback = {
    requests: [],
    /** Gives `{ status, body }`, `'hang'` or `'drop'`. */
    respond: _request => 'hang',
    url: '',
    close: () =>
      new Promise(resolve => {
        server.closeAllConnections();
        server.close(resolve);
      }),
  };
  const server = createServer(async (incoming, outgoing) => {
    const raw = Buffer.concat(await incoming.toArray());
    const { method, url, headers } = incoming;
    const type = headers['content-type'];
    const reader = new Response(raw, { headers: { 'content-type': type } });
    const body = type.startsWith('multipart/')
      ? Object.fromEntries(await reader.formData())
      : JSON.parse(raw.toString());
    const closed = new Promise(resolve => outgoing.on('close', resolve));
    const request = { method, url, headers, body, closed };
    loopback.requests.push(request);

    const reply = loopback.respond(request);
    if (reply === 'drop') {
      outgoing.destroy();
    } else if (reply !== 'hang') {
      outgoing.writeHead(reply.status ?? 200, { connection: 'close' });
      outgoing.end(
        typeof reply.body === 'string'
          ? reply.body
          : JSON.stringify(reply.body),
      );
    }
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  loopback.url = `http://127.0.0.1:${server.address().port}`;
  return loopback;
}

/**
 * Installs React Native's own FormData, and does what its native side does:
 * reads each `{ uri }` part from disk. Only `origin` can be fetched.
 */
export function installPhoneFetch(origin) {
  const { fetch, FormData } = globalThis;
  const encode = phoneForm => {
    const form = new FormData();
    for (const { fieldName, string, uri, name, type } of phoneForm.getParts()) {
      form.append(
        fieldName,
        string ?? new File([readFileSync(new URL(uri))], name, { type }),
      );
    }
    return form;
  };
  globalThis.FormData = PhoneFormData;
  globalThis.fetch = (url, { body, ...init }) => {
    expect(new URL(url).origin).toBe(origin);
    return fetch(url, {
      ...init,
      body: body instanceof PhoneFormData ? encode(body) : body,
    });
  };
  return () => Object.assign(globalThis, { fetch, FormData });
}
