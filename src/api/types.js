// Every schema of the OpenAPI file, by its name.
export * from './generated/types';

/** @import { Changes } from './generated/types' */

/** @typedef {keyof Changes} CollectionName */

/**
 * @template {CollectionName} C
 * @typedef {NonNullable<Changes[C]>[number]} RecordOf
 */

/**
 * @template T
 * @typedef {(dispatch: Function, getState: Function, extra: object) => Promise<T>} Thunk
 */
