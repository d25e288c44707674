import { launchBrowser, openApp } from '../../dev/previewPage';

/**
 * Call once per test file. Returns a function that opens the app with the options of `openApp`.
 * A test fails if its page logs an error or throws.
 */
export function setUpPreview() {
  let browser;
  const openApps = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    const apps = openApps.splice(0);
    await Promise.all(apps.map(app => app.close()));
    expect(apps.flatMap(app => app.errors)).toEqual([]);
  });
  afterAll(() => browser.close());

  return async function openPreview(options) {
    const app = await openApp(browser, process.env.PREVIEW_URL, options);
    openApps.push(app);
    return app;
  };
}
