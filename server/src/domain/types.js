// The API's types, for JSDoc only. `npm run generate:api` generates them from openapi.yaml.
export * from '../../../src/api/generated/types.js';

/** @typedef {import('../../../src/api/generated/schema').components['schemas']} Schemas */
