import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** The `maxLength` of each field of a schema in server/openapi/, for input that is not a request. */
export function getMaxLengths(fileName, schemaName) {
  const document = parse(readFileSync(new URL(`../openapi/${fileName}`, import.meta.url), 'utf8'));
  return Object.fromEntries(
    Object.entries(document.components.schemas[schemaName].properties)
      .filter(([, property]) => property.maxLength)
      .map(([field, property]) => [field, property.maxLength]),
  );
}
