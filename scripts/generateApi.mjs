import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { bundle, createConfig } from '@redocly/openapi-core';
import openapiTS, { astToString } from 'openapi-typescript';

const SPEC_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';

/** Returns `{ [schema]: { [field]: value } }` for the fields on which `getValue` is defined. */
function collectByField(schemas, getValue) {
  const result = {};
  for (const [name, schema] of Object.entries(schemas)) {
    for (const [field, property] of Object.entries(schema.properties ?? {})) {
      const value = getValue(property.items ?? property);
      if (value !== undefined) {
        result[name] = { ...result[name], [field]: value };
      }
    }
  }
  return result;
}

function getEmptyValue(property) {
  if (property.nullable) {
    return null;
  }
  const isFreeText =
    property.type === 'string' && !(property.enum ?? property.format ?? property.pattern);
  return isFreeText ? '' : ({ array: [], boolean: false }[property.type] ?? null);
}

/** Returns `[path, emptyRecord]` for the object that `schema` describes and those nested in it. */
function listEmptyRecords(path, schema) {
  const fields = Object.entries((schema.items ?? schema).properties ?? {});
  if (fields.length === 0) {
    return [];
  }
  return [
    [path, Object.fromEntries(fields.map(([name, property]) => [name, getEmptyValue(property)]))],
    ...fields.flatMap(([name, property]) => listEmptyRecords(`${path}.${name}`, property)),
  ];
}

function generateEmptyRecords({ Account, Changes }) {
  const entries = Object.entries({ account: Account, ...Changes.properties }).flatMap(
    ([path, schema]) => listEmptyRecords(path, schema),
  );
  return `export const EMPTY_RECORDS = ${JSON.stringify(Object.fromEntries(entries), null, 2)};\n`;
}

function generateConstants(schemas) {
  const constants = {
    ENUMS: collectByField(schemas, (property) => property.enum?.filter((value) => value !== null)),
    MAX_LENGTHS: collectByField(schemas, (property) => property.maxLength),
  };
  return Object.entries(constants)
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)};\n`)
    .join('\n');
}

function generateTypes(schemas) {
  const typedefs = Object.keys(schemas).map(
    (name) => `/** @typedef {import('./schema').components['schemas']['${name}']} ${name} */\n`,
  );
  return `${typedefs.join('')}\nexport {};\n`;
}

const config = await createConfig({});
const result = await bundle({ ref: fileURLToPath(SPEC_URL), config, dereference: true });
const { schemas } = result.bundle.parsed.components;

const outputs = {
  'schema.d.ts': HEADER + astToString(await openapiTS(SPEC_URL)),
  'constants.js': HEADER + generateConstants(schemas),
  'types.js': HEADER + generateTypes(schemas),
  'emptyRecords.js': HEADER + generateEmptyRecords(schemas),
};

for (const [fileName, content] of Object.entries(outputs)) {
  const fileUrl = new URL(fileName, OUTPUT_DIRECTORY);
  if (!process.argv.includes('--check')) {
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(fileUrl, content);
  } else if (!existsSync(fileUrl) || readFileSync(fileUrl, 'utf8') !== content) {
    console.error(`src/api/generated/${fileName} is stale: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
