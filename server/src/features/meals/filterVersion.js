import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

const FEATURE_DIRECTORY = new URL('./', import.meta.url);

/** A hash of this directory's code and vocabulary, so that no edit can forget to raise it. */
export const FILTER_VERSION = readdirSync(FEATURE_DIRECTORY, { recursive: true })
  .filter((path) => /(?<!\.test)\.(?:js|txt)$/.test(path))
  .sort()
  .reduce(
    (hash, path) => hash.update(readFileSync(new URL(path, FEATURE_DIRECTORY))),
    createHash('sha256'),
  )
  .digest('hex');
