import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// `npm ci` deletes this directory, so an entry cannot outlive the plugin version that wrote it.
const CACHE_DIRECTORY = fileURLToPath(new URL('../node_modules/.cache/worklets', import.meta.url));
const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;
const WORKLET_SYNTAX = /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\b|with(Timing|Spring)/;

/** Vite's dependency scan passes the app's sources before their types are stripped. */
function getSyntaxPlugins(filename) {
  return [/\.tsx?$/.test(filename) && 'typescript', !filename.endsWith('.ts') && 'jsx'].filter(
    Boolean,
  );
}

async function transformWorklets(code, filename) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: getSyntaxPlugins(filename) },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result.code;
}

async function transformWithCache(code, filename) {
  const hash = createHash('sha256').update(`${process.env.NODE_ENV}${filename}${code}`);
  const cachePath = join(CACHE_DIRECTORY, hash.digest('hex'));
  if (existsSync(cachePath)) {
    return readFile(cachePath, 'utf8');
  }
  const output = await transformWorklets(code, filename);
  // The rename keeps a concurrent build from reading a partly written entry.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, output);
  await rename(temporaryPath, cachePath);
  return output;
}

/** Applies Reanimated's Babel plugin, which Metro applies on phones. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SYNTAX },
      async handler(code, id) {
        if (id.includes('node_modules') && !WORKLET_PACKAGES.test(id)) {
          return null;
        }
        return { code: await transformWithCache(code, id), map: null };
      },
    },
  };
}
