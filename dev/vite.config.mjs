import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mjs';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.jsx', '.mjs', '.js'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
// react-native-toast-message publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../node_modules/.vite', import.meta.url)),
    define,
    plugins: [react(), createWorkletsPlugin()],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: { minify: false, reportCompressedSize: false, rolldownOptions: { moduleTypes } },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
  };
});
