// CommonJS, because both Jest and the screenshot runner load this module.
const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');
const { chromium } = require('playwright-core');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

function launchBrowser() {
  return chromium.launch({ executablePath: findChromium() });
}

/** Actions on a Playwright `page` that shows the app. */
function createAppDriver(page) {
  const waitUntilReady = () => page.waitForFunction(() => window.preview?.isReady());
  const getButton = name => page.getByRole('button', { name, exact: true });

  return {
    page,
    waitUntilReady,
    /** The visible element with this exact text, or with text that matches this RegExp. */
    getText: text => page.getByText(text, { exact: true }).filter({ visible: true }),
    pressButton: name => getButton(name).click(),
    openTab: name => page.getByRole('tab', { name }).click(),
    fillField: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    /** Sets the DateField or TimeField named `label` to 'YYYY-MM-DD' or 'HH:mm'. */
    async pickValue(label, value) {
      await getButton(new RegExp(`^${label}, `)).click();
      const sheet = page.getByRole('dialog', { name: label });
      await sheet.getByLabel(label).fill(value);
      await sheet.getByRole('button', { name: 'Done' }).click();
      await page.locator('.picker-input').waitFor({ state: 'detached' });
    },
    /** Drags the button named `name` to the left with the mouse. */
    async swipeLeft(name) {
      await getButton(name).hover();
      const { x, y, width, height } = await getButton(name).boundingBox();
      await page.mouse.move(x + width - 20, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
      await page.mouse.up();
    },
    /** Presses the button named `name`, and answers the file chooser that it opens with `text`. */
    async chooseFile(name, text) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getButton(name).click(),
      ]);
      const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
      await chooser.setFiles(file);
    },
    advanceTime: seconds => page.clock.fastForward(seconds * 1000),
    /** Calls a method of `window.preview`; see dev/appMain.jsx. */
    callPreview: (methodName, argument) =>
      page.evaluate(([name, value]) => window.preview[name](value), [methodName, argument]),
    async reload() {
      await page.reload();
      await waitUntilReady();
    },
  };
}

/**
 * Opens the app in a new browser profile. `data` is a partial `AppData`, `now` is the instant at
 * which the clock starts to run, and `settings` overrides those in dev/previewSettings.js.
 */
async function openApp(browser, url, options = {}) {
  const { data = null, now, timeZone = 'America/Denver', settings, ...contextOptions } = options;
  const settingsJson = JSON.stringify({ initialData: data, ...settings });
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: timeZone,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: new URL(url).origin,
          localStorage: [{ name: 'paydial.preview', value: settingsJson }],
        },
      ],
    },
    ...contextOptions,
  });
  context.setDefaultTimeout(15_000);

  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  await page.clock.install(now === undefined ? {} : { time: new Date(now * 1000) });
  await page.goto(url);

  const driver = createAppDriver(page);
  await driver.waitUntilReady().catch(cause => {
    throw new Error(`The app did not start. Page errors: ${errors.join('\n')}`, { cause });
  });
  return { ...driver, errors, close: () => context.close() };
}

module.exports = { launchBrowser, openApp };
