// Writes the part of the tz database that the app bundles. moment-timezone's own builds are either
// 700 kB or end too early. Run this after upgrading moment-timezone.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { tz } = require('moment-timezone/moment-timezone-utils');
const { version, zones, links } = require('moment-timezone/data/packed/latest.json');
const metadata = require('moment-timezone/data/meta/latest.json');

const FIRST_YEAR = 2015;
const LAST_YEAR = 2040;
const OUTPUT_PATH = path.join(__dirname, '../src/utils/generated/timezoneData.json');

const unpackedByName = new Map(zones.map(tz.unpack).map((zone) => [zone.name, zone]));
// Merging equal zones can turn a link's target into a link, and moment-timezone follows only one.
const linkedZones = links
  .map((link) => link.split('|'))
  .map(([target, name]) => ({ ...unpackedByName.get(target), name, population: 0 }));

const bundle = tz.filterLinkPack(
  { version, zones: [...unpackedByName.values(), ...linkedZones], links: [] },
  FIRST_YEAR,
  LAST_YEAR,
);
const countryByZone = Object.fromEntries(
  Object.values(metadata.zones).map(({ name, countries }) => [
    name,
    metadata.countries[countries[0]].name,
  ]),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ bundle, countryByZone }, null, 2)}\n`);
