/* eslint-env node */
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const RELEASES_DIRECTORY = __dirname;

function readRelease(version) {
  const readFile = (fileName) =>
    readFileSync(path.join(RELEASES_DIRECTORY, version, fileName), 'utf8');
  return {
    version,
    databaseDump: readFile('database.sql'),
    storedValues: JSON.parse(readFile('phone.json')),
    ...JSON.parse(readFile('session.json')),
  };
}

/**
 * What each release stored for one family, as `npm run record-release` wrote it: the database,
 * the owner's phone (`storedValues` and `token`), and the server's full `pull` at `recordedAt`.
 */
const listReleases = () =>
  readdirSync(RELEASES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => readRelease(name));

module.exports = { RELEASES_DIRECTORY, listReleases };
