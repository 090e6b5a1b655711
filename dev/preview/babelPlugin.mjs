import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { transformSync } from '@babel/core';
import { transformWithOxc } from 'vite';

// `npm ci` clears it, so that it never outlives the Babel plugins that filled it.
const CACHE_DIRECTORY = new URL('../../node_modules/.cache/preview/', import.meta.url);
const UNCOMPILED_LIBRARIES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|toast-message)\//;
// Only a module that matches can define a worklet.
const WORKLET_API = /worklet|useAnimated|react-native-(reanimated|gesture-handler)/;

async function compileJsx(source, filename) {
  const { code, map } = await transformWithOxc(source, filename, { lang: 'jsx' });
  return { code, map, moduleType: 'js' };
}

function compileWorklets(source, filename) {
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
      if (filename.includes('node_modules') && !UNCOMPILED_LIBRARIES.test(filename)) {
        return null;
      }
      // Babel is many times slower than Vite's own compiler.
      const compileModule = WORKLET_API.test(source) ? compileWorklets : compileJsx;
      return compileModule(source, filename);
    },
  },
};
