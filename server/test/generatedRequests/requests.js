import fc from 'fast-check';
import { createValues } from './arbitraries.js';

const INVALID_VALUES = [
  ...['\0', 'a\0b', '\ud83c', '🎾', '', ' ', '\r\n', '%', '%E0%A4%A', '..', 'x'.repeat(6000)],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z'],
  ...['2027-01-10T24:00:00Z', '2027-01-10T23:59:60Z', '2027-01-10T10:00:00+99:99', 'infinity'],
  ...['Mars/Olympus', '+05:00', 'XXX', '__proto__', 'constructor', "'; DROP TABLE users; --"],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, '1e999', true, null, undefined],
  ...[[], [null], [[]], ['\0'], {}, { '\0': 1 }, JSON.parse('{"__proto__": {"id": 1}}')],
];

const NESTING_DEPTH = 20_000;
const NESTED_ARRAYS = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const BROKEN_BODIES = ['', '{', '{"id":', 'null', '[]', '"text"', '\0', '{"a":1e999}', '--x--'];

const CONTENT_TYPES = [
  'application/json',
  'application/json; charset=utf-7',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'text/plain',
  ';',
];

function getBodyContent({ requestBody }) {
  const [[contentType, { schema }] = [undefined, {}]] = Object.entries(requestBody?.content ?? {});
  return { contentType, schema };
}

function createParameters({ parameters = [] }, location, example) {
  const selected = parameters.filter((parameter) => parameter.in === location);
  const schema = {
    type: 'object',
    properties: Object.fromEntries(selected.map(({ name, schema: type }) => [name, type])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
  return createValues(schema, example);
}

/** @param {{ params?, query?, body?, fields? }} example A request that the server accepts. */
export function createValidRequests(operation, example) {
  const { contentType, schema } = getBodyContent(operation);
  return fc.record({
    method: fc.constant(operation.method),
    pathTemplate: fc.constant(operation.path),
    contentType: fc.constant(contentType),
    input: fc.record({
      path: createParameters(operation, 'path', example.params),
      query: createParameters(operation, 'query', example.query),
      headers: createParameters(operation, 'header'),
      body: schema ? createValues(schema, example.body ?? example.fields) : fc.constant(undefined),
    }),
  });
}

const isContainer = (value) => value !== null && typeof value === 'object';

function listKeyPaths(value) {
  return Object.entries(isContainer(value) ? value : {}).flatMap(([key, item]) => [
    [key],
    ...listKeyPaths(item).map((keyPath) => [key, ...keyPath]),
  ]);
}

function replaceValue(request, index, value) {
  const input = structuredClone(request.input);
  const fieldPaths = listKeyPaths(input).filter((keyPath) => keyPath.length > 1);
  const keyPaths = [...fieldPaths, ['query', 'unknown']];
  const keyPath = keyPaths[index % keyPaths.length];
  const parent = keyPath.slice(0, -1).reduce((container, key) => container[key], input);
  parent[keyPath.at(-1)] = value;
  return { ...request, input };
}

/** Valid requests with one fault each, so that the fault reaches the code behind the other checks. */
export function createInvalidRequests(operation, example) {
  const requests = createValidRequests(operation, example);
  const withInvalidValue = fc
    .tuple(requests, fc.noBias(fc.nat()), fc.noBias(fc.constantFrom(...INVALID_VALUES)))
    .map(([request, index, value]) => replaceValue(request, index, value));

  const { path } = operation;
  const routeFaults = fc.oneof(
    fc.record({ pathTemplate: fc.constantFrom(`${path}/`, `/${path}`, path.replace('v1', 'V1')) }),
    fc.record({ method: fc.constantFrom('get', 'head', 'options', 'post', 'put', 'patch') }),
  );
  const bodyFaults = fc.record({
    contentType: fc.constantFrom(...CONTENT_TYPES),
    rawBody: fc.constantFrom(...BROKEN_BODIES, NESTED_ARRAYS, `{"name":${NESTED_ARRAYS}}`),
  });
  const applyFaults = (...faults) =>
    fc.tuple(requests, ...faults).map((parts) => Object.assign({}, ...parts));

  return fc.oneof(
    { weight: 9, arbitrary: withInvalidValue },
    applyFaults(routeFaults),
    applyFaults(bodyFaults),
    applyFaults(routeFaults, bodyFaults),
  );
}
