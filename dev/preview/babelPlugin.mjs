import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { transformSync } from '@babel/core';

// `npm ci` clears it, so that it never outlives the Babel plugins that filled it.
const CACHE_DIRECTORY = new URL('../../node_modules/.cache/preview/', import.meta.url);
const UNCOMPILED_LIBRARIES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|toast-message)\//;

function compileModule(source, filename) {
  const cacheFile = new URL(`${hash('sha256', filename + source)}.json`, CACHE_DIRECTORY);
  if (!existsSync(cacheFile)) {
    const { code, map } = transformSync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      presets: [['@babel/preset-react', { runtime: 'automatic' }]],
      plugins: ['react-native-worklets/plugin'],
    });
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cacheFile, JSON.stringify({ code, map, moduleType: 'js' }));
  }
  return JSON.parse(readFileSync(cacheFile, 'utf8'));
}

/** Compiles JSX and worklets, which Metro does on a phone. */
export const babelPlugin = {
  name: 'babel',
  enforce: 'pre',
  transform: {
    filter: { id: /\.js$/ },
    handler(source, filename) {
      const isCompiled = filename.includes('node_modules') && !UNCOMPILED_LIBRARIES.test(filename);
      return isCompiled ? null : compileModule(source, filename);
    },
  },
};
