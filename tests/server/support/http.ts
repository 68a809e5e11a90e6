import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

export function closeAfterTest(httpServer) {
  openServers.push(httpServer);
}

/** Posts a form as multipart, a string as it is, and any other `body` as JSON. */
export async function postRequest(url, body, { headers, signal } = {}) {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method: 'POST',
    headers: { ...(isForm ? {} : { 'content-type': 'application/json' }), ...headers },
    body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    signal,
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: text && JSON.parse(text),
  };
}

/**
 * Starts a loopback server that records each request and passes its response to `respond`.
 * `firstExchange` resolves once a request has fully arrived.
 */
export async function startMockServer(respond = () => {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await buffer(request) });
    server.emit('exchange', { response, closed: once(response, 'close') });
    respond(response);
  });
  closeAfterTest(server);
  const firstExchange = once(server, 'exchange').then(([exchange]) => exchange);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requests, firstExchange };
}

export function respondWithText(statusCode, text, contentType = 'application/json') {
  return (response) => response.writeHead(statusCode, { 'content-type': contentType }).end(text);
}

export function respondWithJson(statusCode, body) {
  return respondWithText(statusCode, JSON.stringify(body));
}

export function stallBody(response) {
  response.writeHead(200, { 'content-type': 'application/json' }).write('{"id":');
}

export function stallHeaders() {}

export function dropConnection(response) {
  response.destroy();
}
