import { AxiosError } from 'axios';
import { getPurchaseId } from '../../server/src/domain/purchase.js';
import { COLLECTIONS, SETTINGS_PATHS, WRITE_TARGETS } from '../../src/store/collections';
import { applyPurchaseWrite } from '../../src/store/expenseOverlay';
import { expandWrite } from '../../src/store/overlay';
import { applyUpdate } from '../../src/store/writes';

const WRITE_TYPES = { post: 'create', patch: 'update', delete: 'delete' };
const NETWORK_ERROR_CODES = { timeout: 'ECONNABORTED', unreachable: 'ERR_NETWORK' };

export const createProblem = (status, code, fields) => ({ status, code, detail: code, ...fields });

const copyJson = (value) => (value === undefined ? '' : JSON.parse(JSON.stringify(value)));

function toAxiosError(failure, config) {
  if (NETWORK_ERROR_CODES[failure]) {
    return new AxiosError(failure, NETWORK_ERROR_CODES[failure], config);
  }
  const headers = { 'content-type': 'application/problem+json' };
  const response = { status: failure.status, data: failure, headers, config };
  return new AxiosError(failure.code ?? failure.message, 'ERR_BAD_RESPONSE', config, {}, response);
}

/** The API in memory, as an axios adapter. It stores and returns records and validates nothing. */
export function createFakeApi({ account: initialAccount, records = {} }) {
  const entries = new Map();
  const handlers = new Map();
  const failures = [];
  const idempotencyKeys = new Set();
  let account = initialAccount;
  let revision = 1;
  let accountRevision = 1;

  function setEntry(collection, id, record) {
    revision += 1;
    entries.set(id, { collection, id, record, revision });
  }

  function setAccount(nextAccount) {
    account = nextAccount;
    revision += 1;
    accountRevision = revision;
  }

  function pull({ params }) {
    const scope = `${account.family.id}:${account.access}`;
    const [cursorScope, cursorRevision] = (params.cursor ?? '').split('@');
    const isReset = cursorScope !== scope;
    const afterRevision = isReset ? 0 : Number(cursorRevision);
    const body = { cursor: `${scope}@${revision}`, isReset, changes: {}, deletions: {} };
    for (const entry of entries.values()) {
      if (entry.revision > afterRevision) {
        const group = entry.record ? body.changes : body.deletions;
        (group[entry.collection] ??= []).push(entry.record ?? entry.id);
      }
    }
    return accountRevision > afterRevision ? { ...body, account } : body;
  }

  function writePurchase(write) {
    const shares = api.list('expenses').filter((expense) => getPurchaseId(expense) === write.id);
    if (write.type === 'update' && shares.length === 0) {
      throw createProblem(404, 'not_found');
    }
    shares.forEach(({ id }) => api.remove('expenses', id));
    applyPurchaseWrite(write, ...shares).forEach((share) => api.put('expenses', share));
  }

  function writeRecord({ method, url, data = {} }) {
    const collection = Object.keys(WRITE_TARGETS).find((name) =>
      url.startsWith(WRITE_TARGETS[name].path),
    );
    const type = WRITE_TYPES[method];
    const id = type === 'create' ? data.id : url.split('/')[3];
    if (collection === 'purchases') {
      writePurchase({ type, id, fields: data });
      return;
    }
    if (!collection || !id || (type === 'update' && !entries.get(id)?.record)) {
      throw createProblem(404, 'not_found');
    }
    const createdAt = new Date().toISOString();
    for (const write of expandWrite({ type, collection, id, fields: data, createdAt })) {
      const base = entries.get(write.id)?.record ?? COLLECTIONS[collection].getDefaults?.(write);
      setEntry(
        write.collection,
        write.id,
        type === 'delete' ? null : applyUpdate(base ?? {}, write),
      );
    }
  }

  async function handleRequest(request) {
    const key = request.headers['Idempotency-Key'];
    if (idempotencyKeys.has(key)) {
      return undefined;
    }
    const body = await (handlers.get(`${request.method} ${request.url}`) ?? writeRecord)(request);
    if (key) {
      idempotencyKeys.add(key);
    }
    return body;
  }

  function takeFailure({ method, url }) {
    const index = failures.findIndex(
      (entry) => entry.method === method && url.startsWith(entry.url),
    );
    return index === -1 ? null : failures.splice(index, 1)[0].failure;
  }

  const api = {
    isReachable: true,
    requests: [],
    setAccount,
    put: (collection, record) => setEntry(collection, record.id, record),
    remove: (collection, id) => setEntry(collection, id, null),
    list: (collection) =>
      [...entries.values()]
        .filter((entry) => entry.collection === collection && entry.record)
        .map((entry) => entry.record),

    /** `handler` returns the response body or throws a problem. */
    on: (method, url, handler) => handlers.set(`${method} ${url}`, handler),

    /** `failure` is a problem, `timeout`, `unreachable` or `lost_response`. `url` is a prefix. */
    failNext: (method, url, failure) => failures.push({ method, url, failure }),

    async adapter(config) {
      if (!api.isReachable) {
        throw toAxiosError('unreachable', config);
      }
      const { method, url, params = {}, headers } = config;
      const data = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = { method, url, params, data, headers: headers.toJSON() };
      api.requests.push(request);
      const failure = takeFailure(request);
      if (failure && failure !== 'lost_response') {
        throw toAxiosError(failure, config);
      }
      const body = await handleRequest(request).catch((problem) => {
        throw toAxiosError(problem, config);
      });
      if (failure) {
        throw toAxiosError('timeout', config);
      }
      return { status: 200, data: copyJson(body), headers: {}, config };
    },
  };

  api.on('get', '/health', () => ({}));
  api.on('get', '/v1/sync', pull);
  api.on('get', '/v1/assistant/messages', () => ({ messages: [], hasMore: false }));
  api.on('post', '/v1/auth/codes', () => {});
  api.on('post', '/v1/auth/sessions', () => ({ token: `token-${api.requests.length}` }));
  api.on('delete', '/v1/auth/sessions/current', () => {});
  api.on('put', '/v1/auth/sessions/current/push-token', () => {});
  for (const [name, url] of Object.entries(SETTINGS_PATHS)) {
    api.on('patch', url, ({ data }) =>
      setAccount({ ...account, [name]: { ...account[name], ...data } }),
    );
  }
  for (const [collection, collectionRecords] of Object.entries(records)) {
    collectionRecords.forEach((record) => api.put(collection, record));
  }
  return api;
}
