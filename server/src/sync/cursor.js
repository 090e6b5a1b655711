import { isSubscriptionActive } from '../access/policy.js';

/** @import { Position } from './recordPages.js' */
/** @import { Reader } from './types.js' */

/**
 * What a phone has received, once it has read the remaining pages.
 *
 * @typedef {object} Checkpoint
 * @property {number} revision
 * @property {boolean} isSubscriptionActive A subscription expires without a new revision.
 * @property {Position} [position] The start of the next page, while pages remain.
 */

const SEPARATOR = '.';
const INTEGER_PATTERN = /^\d{1,15}$/;
const POSITION_PATTERN =
  /^(\d{0,15})\.(\w+)\.(\d{1,15})\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/**
 * @param {Reader} reader
 * @returns {Checkpoint}
 */
export function getCurrentCheckpoint({ family }, now) {
  return { revision: family.revision, isSubscriptionActive: isSubscriptionActive(family, now) };
}

/**
 * @param {Reader} reader
 * @param {Checkpoint} checkpoint
 */
export function encodeCursor({ epoch, family, access }, checkpoint) {
  const { position } = checkpoint;
  const parts = [epoch, family.id, access, checkpoint.revision, checkpoint.isSubscriptionActive];
  if (position) {
    parts.push(position.sinceRevision, position.collection, position.revision, position.id);
  }
  return Buffer.from(parts.join(SEPARATOR)).toString('base64url');
}

function parsePosition(parts) {
  const [, sinceRevision, collection, revision, id] =
    POSITION_PATTERN.exec(parts.join(SEPARATOR)) ?? [];
  return (
    id && {
      sinceRevision: sinceRevision ? Number(sinceRevision) : undefined,
      collection,
      revision: Number(revision),
      id,
    }
  );
}

/**
 * @param {string} cursor
 * @param {Reader} reader
 * @param {string[]} collections The collections that the reader may read.
 * @returns {Checkpoint | undefined} Undefined when `cursor` does not apply to the reader, who then
 *   needs a full reset.
 */
export function decodeCursor(cursor, reader, collections) {
  const parts = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  const [epoch, familyId, access, revision, subscriptionState, ...positionParts] = parts;
  const position = parsePosition(positionParts);
  const isApplicable =
    epoch === reader.epoch &&
    familyId === reader.family.id &&
    access === reader.access &&
    INTEGER_PATTERN.test(revision) &&
    Number(revision) <= reader.family.revision &&
    (positionParts.length === 0 || collections.includes(position?.collection));
  return isApplicable
    ? { revision: Number(revision), isSubscriptionActive: subscriptionState === 'true', position }
    : undefined;
}
