import supertest from 'supertest';

/** Each verb returns a supertest request, so headers can be chained with `.set()`. */
export function createApiClient(url, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const send = (method, path, body) => supertest(url)[method](path).set(headers).send(body);

  async function getBody(request, expectedStatus) {
    const { status, body, text } = await request;
    if (status !== expectedStatus) {
      throw new Error(`Expected status ${expectedStatus} from ${request.url}: ${status} ${text}`);
    }
    return body;
  }

  const pull = (cursor) => getBody(send('get', '/v1/sync').query({ cursor }), 200);

  /** Resolves with every page from `cursor` on. */
  async function pullPages(cursor) {
    const page = await pull(cursor);
    return page.hasMore ? [page, ...(await pullPages(page.cursor))] : [page];
  }

  return {
    get: (path) => send('get', path),
    post: (path, body) => send('post', path, body),
    put: (path, body) => send('put', path, body),
    patch: (path, body) => send('patch', path, body),
    delete: (path) => send('delete', path),
    create: (path, body) => getBody(send('post', path, body), 201),
    pull,
    pullPages,
  };
}
