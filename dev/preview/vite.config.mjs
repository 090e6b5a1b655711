import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { babelPlugin } from './babelPlugin.mjs';

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:4000';
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.cache/vite'),
  clearScreen: false,
  plugins: [babelPlugin],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [babelPlugin],
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/v1': API_URL,
      '/health': API_URL,
      '^/dev/': API_URL,
      '^/(calendars/|invites/|terms$|privacy$)': API_URL,
    },
  },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('app.html')],
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));
