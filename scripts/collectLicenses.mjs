// Writes the license of each font, data set, direct dependency and package in the release bundles, which
// `npm run bundle` must have built.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'THIRD_PARTY_LICENSES.txt';
const SOURCE_MAP_PATHS = ['build/ios/index.bundle.map', 'build/android/index.bundle.map'];
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const ASSET_LICENSE_PATHS = {
  'Outfit (font)': 'assets/OFL-Outfit.txt',
  'Material Design Icons by Pictogrammers (font)': 'assets/Apache-MaterialDesignIcons.txt',
  'airport-data-js (data)': 'assets/CC-BY-AirportData.txt',
};

const readText = (filePath) => readFileSync(filePath, 'utf8');
const readJson = (filePath) => JSON.parse(readText(filePath));

function listPackageDirectories() {
  const directDependencies = Object.keys(readJson('package.json').dependencies).map((name) =>
    path.resolve('node_modules', name),
  );
  const bundledPackages = SOURCE_MAP_PATHS.flatMap((mapPath) => readJson(mapPath).sources).flatMap(
    (source) => source.match(PACKAGE_DIRECTORY)?.[0] ?? [],
  );
  return [...new Set([...directDependencies, ...bundledPackages])].sort();
}

function readPackageLicense(directory) {
  const { name, license } = readJson(path.join(directory, 'package.json'));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readText(path.join(directory, fileName))
    : `${license} (the package includes no license file)`;
  return [name, text];
}

const licenses = new Map([
  ...Object.entries(ASSET_LICENSE_PATHS).map(([name, filePath]) => [name, readText(filePath)]),
  ...listPackageDirectories().map(readPackageLicense),
]);
const sections = [...licenses].map(([name, text]) => `===== ${name} =====\n\n${text.trim()}\n`);
writeFileSync(OUTPUT_PATH, sections.join('\n'));
console.log(`${OUTPUT_PATH}: ${licenses.size} licenses`);
