/**
 * Usage: npm run screenshots -- [name filter...] [--variant <name>]... [--scheme light|dark]
 *
 * Each file in scenes/ default-exports an array of { name, data?, now?, timeZone?, settings?, steps? }.
 * `steps` receives the driver of dev/previewPage.js. Images go to screenshots/.
 */
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { runnerImport } from 'vite';
import { launchBrowser } from '../previewPage.js';
import { startPreviewServer } from '../previewServer.mjs';
import { captureScene } from './captureScene.mjs';

const SCENE_DIRECTORY = fileURLToPath(new URL('scenes', import.meta.url));
const VARIANTS = {
  standard: { width: 390, height: 844, fontScale: 1 },
  small: { width: 320, height: 568, fontScale: 1 },
  large: { width: 430, height: 932, fontScale: 1 },
  largeText: { width: 390, height: 844, fontScale: 2 },
  smallLargeText: { width: 320, height: 568, fontScale: 2 },
};

async function loadScenes(nameFilters) {
  const scenes = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const { module } = await runnerImport(join(SCENE_DIRECTORY, fileName));
    scenes.push(...module.default);
  }
  return scenes.filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some(filter => name.includes(filter)),
  );
}

function getVariants(names) {
  return (names.includes('all') ? Object.keys(VARIANTS) : names).map(name => {
    if (!(name in VARIANTS)) {
      throw new Error(`Unknown --variant ${name}. Use all, ${Object.keys(VARIANTS).join(', ')}.`);
    }
    return { name, ...VARIANTS[name] };
  });
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: ['standard'] },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  },
});
const variants = getVariants(values.variant);
const scenes = await loadScenes(positionals);
if (scenes.length === 0) {
  throw new Error(`No scene name contains ${positionals.join(' or ')}.`);
}

const server = await startPreviewServer();
const browser = await launchBrowser();
for (const scene of scenes) {
  for (const variant of variants) {
    const results = await Promise.all(
      values.scheme.map(colorScheme =>
        captureScene({ browser, url: server.url, scene, variant, colorScheme }),
      ),
    );
    for (const { fileNames, problems } of results) {
      console.log([fileNames.join('  '), ...problems].join('\n    '));
      if (problems.length > 0) {
        process.exitCode = 1;
      }
    }
  }
}
await browser.close();
await server.close();
