import axe from 'axe-core';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { openApp } from '../previewPage.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const DEFAULT_NOW = Date.parse('2027-01-14T09:41:00-07:00') / 1000;
const ANIMATION_DELAY_MS = 700;
const MAX_CAPTURE_HEIGHT = 4000;
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  rules: {
    // Phones scroll by touch and by screen reader gestures, without keyboard focus.
    'scrollable-region-focusable': { enabled: false },
    // A row's name has its title but spells out the rest ("8 hours" for "8h"), which this rejects.
    'label-content-name-mismatch': { enabled: false },
  },
};

async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(options => window.axe.run(options), AXE_OPTIONS);
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html }) => `axe ${id}: ${help}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

/** Runs in the page. Returns the largest height that a visible scroll view hides. */
function getScrollOverflow() {
  const overflows = [...document.querySelectorAll('#root div')]
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .filter(element => {
      const { overflowY, visibility } = getComputedStyle(element);
      return visibility === 'visible' && ['auto', 'scroll'].includes(overflowY);
    })
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Writes the scene's image, and a full-height one if it scrolls. Returns their names and any problems. */
export async function captureScene({ browser, url, scene, variant, colorScheme }) {
  const { name, steps, settings, ...options } = scene;
  const { width, height, fontScale } = variant;
  const baseName = `${name}-${colorScheme}${variant.name === 'standard' ? '' : `-${variant.name}`}`;
  const app = await openApp(browser, url, {
    now: DEFAULT_NOW,
    ...options,
    settings: { fontScale, ...settings },
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
  });
  const fileNames = [];
  const problems = [];

  async function writeImage(fileName) {
    await setTimeout(ANIMATION_DELAY_MS);
    await app.page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
    fileNames.push(`screenshots/${fileName}`);
  }

  try {
    await steps?.(app);
  } catch (error) {
    problems.push(`steps failed: ${error.message}`);
  }
  await writeImage(`${baseName}.png`);

  const overflow = await app.page.evaluate(getScrollOverflow);
  if (overflow > 1) {
    await app.page.setViewportSize({
      width,
      height: Math.min(height + overflow, MAX_CAPTURE_HEIGHT),
    });
    await writeImage(`${baseName}-full.png`);
  }
  problems.push(...(await findAccessibilityViolations(app.page)), ...app.errors);
  await app.close();
  return { fileNames, problems };
}
