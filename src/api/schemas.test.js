import { bundle, createConfig } from '@redocly/openapi-core';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import axios from 'axios';
import { v4 as generateId } from 'uuid';
import * as builders from '../../dev/jest/builders';
import { createFakeApi } from '../../dev/jest/createFakeApi';
import { isIanaZone } from '../../server/src/domain/timezones.js';
import { COLLECTION_NAMES, COLLECTIONS } from '../store/collections';

const ajv = addFormats(new Ajv({ allErrors: true, strict: false }));
ajv.addFormat('time-zone', isIanaZone);
let schemas;

beforeAll(async () => {
  const ref = require.resolve('../../server/openapi.yaml');
  const result = await bundle({ ref, config: await createConfig({}) });
  schemas = result.bundle.parsed.components.schemas;
  ajv.addSchema({ components: { schemas } }, 'api');
});

function listErrors(schemaName, value) {
  ajv.validate(`api#/components/schemas/${schemaName}`, value);
  return (ajv.errors ?? []).map(({ instancePath, message }) => `${instancePath} ${message}`);
}

const getSchemaName = (collection) =>
  schemas.Changes.properties[collection].items.$ref.split('/').at(-1);

const getRecordSchema = (collection) => schemas[getSchemaName(collection)];

/** Calls the builder that is named after the schema of `collection`, with its required parents. */
function buildRecord(collection) {
  const record = builders[`build${getSchemaName(collection)}`]();
  for (const foreignKey of Object.keys(COLLECTIONS[collection].parents ?? {})) {
    if (!(foreignKey in record)) {
      record[foreignKey] = generateId();
    }
  }
  return record;
}

it('caches every collection that a pull can hold', () => {
  expect([...COLLECTION_NAMES].sort()).toEqual(Object.keys(schemas.Changes.properties).sort());
});

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  it('has a builder whose record is valid', () => {
    expect(listErrors(getSchemaName(collection), buildRecord(collection))).toEqual([]);
  });

  it('has a builder that sets exactly the fields of the schema', () => {
    const expectedFields = Object.keys(getRecordSchema(collection).properties).sort();

    expect(Object.keys(buildRecord(collection)).sort()).toEqual(expectedFields);
  });

  it('is valid in a pull from the fake API after a create', async () => {
    const { adapter } = createFakeApi({ account: builders.buildAccount() });
    const client = axios.create({ adapter });
    // The server alone creates a record that has no create schema.
    const { properties } =
      schemas[`${getSchemaName(collection)}Create`] ?? getRecordSchema(collection);
    const fields = Object.entries(buildRecord(collection)).filter(([name]) => name in properties);
    await client.post(COLLECTIONS[collection].path, Object.fromEntries(fields));

    const { data } = await client.get('/v1/sync');

    expect(listErrors('Pull', data)).toEqual([]);
    expect(Object.keys(data.changes[collection][0]).sort()).toEqual(
      Object.keys(buildRecord(collection)).sort(),
    );
  });
});

it.each([
  ['buildAccount', 'Account', { role: 'member', access: 'calendar' }],
  ['buildCar', 'TravelItem', { tournamentId: generateId() }],
  ['buildChatMessage', 'ChatMessage', { playerId: generateId() }],
  ['buildFlight', 'TravelItem', { tournamentId: generateId() }],
])('%s returns a valid %s', (builderName, schemaName, overrides) => {
  expect(listErrors(schemaName, builders[builderName](overrides))).toEqual([]);
});
