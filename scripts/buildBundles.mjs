// Builds the release bundle of each platform and compiles it to Hermes bytecode, as the native
// builds do. It needs no platform SDK, and fails on code that only the browser preview accepts.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'server/dev'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const resolvePackageFile = (packageName, ...segments) =>
  path.join(path.dirname(require.resolve(`${packageName}/package.json`)), ...segments);

function runMetro({ platform, bundlePath, sourceMapPath }) {
  const args = [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ];
  execFileSync(process.execPath, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function assertNoDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const prefixes = DEVELOPMENT_DIRECTORIES.map((directory) => path.resolve(directory) + path.sep);
  const developmentSources = sources.filter((source) =>
    prefixes.some((prefix) => path.resolve(source).startsWith(prefix)),
  );
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${developmentSources.join(', ')}`);
  }
}

function compileBytecode({ bundlePath, bytecodePath }) {
  const hermesc = resolvePackageFile('hermes-compiler', 'hermesc', HERMESC_PATHS[process.platform]);
  // -output-source-map moves the debug information out of the bytecode.
  const args = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath];
  execFileSync(hermesc, args, { stdio: 'inherit' });
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  mkdirSync(outputDirectory, { recursive: true });
  runMetro({ platform, bundlePath, sourceMapPath });
  assertNoDevelopmentSources(sourceMapPath);
  compileBytecode({ bundlePath, bytecodePath });

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB of bytecode`);
}
