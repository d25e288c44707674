import { readFile } from 'node:fs/promises';
import { createDemoData } from '../../dev/demoData';
import { buildAppData, buildTestShift, DENVER, HOUR, MINUTE, parseLocalTime } from '../builders';
import { setUpPreview } from './setUpPreview';

const openPreview = setUpPreview();

const now = parseLocalTime('2027-01-14 09:00');
const shifts = [
  buildTestShift('2027-01-12 09:00', '2027-01-12 17:00'),
  buildTestShift('2027-01-13 09:00', '2027-01-13 17:00', { note: 'Café 🎉' }),
];

async function expectVisible(locator) {
  await locator.first().waitFor();
  expect(await locator.first().isVisible()).toBe(true);
}

async function readDownload(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('a newcomer sets a rate, starts, earns, reloads, ends and gets the summary', async () => {
  const app = await openPreview({ now });
  await app.pressButton('Set your pay rate first');
  await app.fillField('Hourly rate', '20');
  await app.pressButton('Save');
  await app.pressButton('Start');
  await expectVisible(app.getText('On the clock'));

  await app.advanceTime(3 * MINUTE);
  // The clock keeps running, so a slow machine may be a few cents further on.
  await expectVisible(app.page.getByTestId('live-amount').filter({ hasText: /^\$1\.0\d$/ }));
  await app.reload();
  await expectVisible(app.getText('On the clock'));

  await app.pressButton('End shift');
  await expectVisible(app.getText('Shift complete'));
});

test('a voice command reaches the screen', async () => {
  const app = await openPreview({ data: buildAppData(), now });
  const reply = await app.callPreview('sendCommand', { type: 'startShift' });
  expect(reply).toBe('Shift started at 9:00 AM.');
  await expectVisible(app.getText('On the clock'));
});

test('a break survives a reload', async () => {
  const runningShift = buildTestShift(now - HOUR, null);
  const app = await openPreview({ data: buildAppData({ shifts: [runningShift] }), now });
  await app.pressButton('Take a break');
  await expectVisible(app.getText('On a break'));
  await app.reload();
  await expectVisible(app.getText('On a break'));
});

test('a swiped shift is deleted, and Undo brings it back for good', async () => {
  const app = await openPreview({ data: buildAppData({ shifts }), now });
  await app.openTab('Shifts');
  await app.swipeLeft(/^Wed, Jan 13/);
  await expectVisible(app.getText('8h · $160.00'));

  await app.pressButton('Undo');
  await expectVisible(app.getText('16h · $320.00'));
  await app.reload();

  await expectVisible(app.page.getByLabel('$320.00, Gross so far'));
});

test('the row that follows two swiped ones is whole, and opens on a tap', async () => {
  const earlierShift = buildTestShift('2027-01-11 09:00', '2027-01-11 13:00');
  const app = await openPreview({ data: buildAppData({ shifts: [earlierShift, ...shifts] }), now });
  await app.openTab('Shifts');
  await app.swipeLeft(/^Wed, Jan 13/);
  await expectVisible(app.getText('Shift deleted'));
  await app.swipeLeft(/^Tue, Jan 12/);
  await expectVisible(app.getText('4h · $80.00'));

  await app.pressButton(/^Mon, Jan 11/);

  await expectVisible(app.getText('Total for 4h'));
});

test('a double tap on End shift leaves the summary open', async () => {
  const runningShift = buildTestShift(now - HOUR, null);
  const app = await openPreview({ data: buildAppData({ shifts: [runningShift] }), now });
  await app.page.getByRole('button', { name: 'End shift' }).dblclick({ delay: 60 });
  await app.pressButton('Add note');
  await expectVisible(app.getText('Shift note'));
});

test('a logged shift is there after a reload', async () => {
  const app = await openPreview({ data: buildAppData(), now });
  await app.openTab('Shifts');
  await app.pressButton('Add shift');
  await app.pressButton('Log past shift');
  await app.pickValue('End time', '13:30');
  await app.pressButton('Save');
  await expectVisible(app.getText('4h 30m · $90.00'));

  await app.reload();

  await expectVisible(app.page.getByLabel('$90.00, Gross so far'));
});

test('tax settings typed key by key are there after a reload', async () => {
  const app = await openPreview({ data: buildAppData(), now });
  await app.openTab('Settings');
  await app.pressButton(/^Take-Home Estimate/);
  await app.page.getByRole('textbox', { name: 'Dependents amount' }).focus();
  // The browser selects the field's text on a timer, which would select the first keys instead.
  await app.page.waitForFunction(() => document.getSelection().toString() === '0.00');
  await app.page.keyboard.type('2,600');
  await expectVisible(app.getText('$1,472.06'));

  await app.reload();
  await app.openTab('Settings');
  await app.pressButton(/^Take-Home Estimate/);

  await expectVisible(app.getText('$1,472.06'));
});

test('a downloaded backup restores the data after an erase', async () => {
  const app = await openPreview({ data: buildAppData({ shifts }), now });
  await app.openTab('Settings');
  await app.pressButton(/^Reminders & Shortcuts/);
  await app.pressButton('Erase all data');
  const backupText = await readDownload(app, 'Back up first');
  await app.pressButton('Erase everything');

  await app.chooseFile('Restore from a backup', backupText);
  await app.pressButton('Replace my data');
  await expectVisible(app.getText('Backup restored'));
  await app.reload();

  await expectVisible(app.page.getByLabel('$320.00, Gross so far'));
});

test('ten years of shifts render only the rows near the screen', async () => {
  const data = createDemoData({ monthCount: 120, now, timeZone: DENVER });
  const app = await openPreview({ data, now });
  await app.openTab('Shifts');
  const rows = app.page.getByRole('button', { name: /hours/ });
  await expectVisible(rows);
  expect(await rows.count()).toBeLessThan(40);
});

test('the app makes no network request', async () => {
  const app = await openPreview({ data: buildAppData({ shifts }), now });
  const requests = [];
  app.page.context().on('request', request => requests.push(request));
  app.page.on('websocket', socket => requests.push(socket));

  await app.reload();
  await app.pressButton('Start');
  await app.pressButton('End shift');
  await app.pressButton('Done');
  for (const tabName of ['Pay', 'Settings', 'Shifts']) {
    await app.openTab(tabName);
  }
  await app.pressButton('Shifts menu');
  await readDownload(app, 'Export CSV');

  // The preview's page and its built assets are what a phone has in the app package.
  const { PREVIEW_URL } = process.env;
  const isAppFile = url => url === PREVIEW_URL || url.startsWith(`${PREVIEW_URL}assets/`);
  const urls = requests.map(request => request.url());
  expect(urls).toContain(PREVIEW_URL);
  expect(urls.filter(url => !isAppFile(url))).toEqual([]);
});
