import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createAsyncStorageRepository } from '../../src/storage/asyncStorageRepository';
import { buildAppData, buildTestShift, parseLocalTime } from '../builders';
import { createFakeRepository } from '../fakes/createFakeRepository';
import { createFaultyStorage } from '../fakes/createFaultyStorage';
import backupFile from '../fixtures/backupVersion1.json';
import { openTab, pressButton, renderApp, runTimers } from './renderApp';
import { expectNoText, expectText, listStoredShifts, openPath } from './steps';

const data = buildAppData({ shifts: [buildTestShift('2027-01-13 09:00', '2027-01-13 17:00')] });

describe('voice shortcuts', () => {
  const HINT = /Try “Start shift in Paydial”|hold Paydial’s icon/;

  test('an open app shows a voice Start at once', async () => {
    const app = await renderApp({ data });
    await app.sendCommand({ type: 'startShift' });
    expectText('On the clock');
  });

  test('the hint on the Now tab goes once a shortcut has been used', async () => {
    const app = await renderApp({ data });
    expectText(HINT);
    await app.sendCommand({ type: 'getEarnings' });
    expectNoText(HINT);
  });

  test('the settings show the phrases of this platform', async () => {
    await renderApp({ data });
    await openPath('Settings', 'Reminders & Shortcuts');
    expectText(
      Platform.OS === 'ios' ? '“End shift in Paydial”' : '“Hey Google, open end shift in Paydial”',
    );
  });

  test('a Start older than 5 minutes is asked about, and applied at its own time', async () => {
    const app = await renderApp({ data, now: '2027-01-14 09:32' });
    await app.sendCommand({ type: 'startShift', requestedAt: parseLocalTime('2027-01-14 09:02') });
    expectText('Start your shift at 9:02 AM?');
    await pressButton('Start it');
    expectText('0:30:00');
  });
});

describe('backup', () => {
  test('its date is shown afterwards', async () => {
    await renderApp({ data });
    await openPath('Settings', 'Backup & Restore', 'Back up');
    expectText('Last backup Jan 14, 2027');
  });

  test.each([
    ['Yes, it’s saved', 'Last backup Jan 14, 2027'],
    ['No', 'No backup yet'],
  ])('an unconfirmed share answered with "%s" shows "%s"', async (answer, expectedText) => {
    const app = await renderApp({ data });
    app.services.files.setShareOutcome('unconfirmed');
    await openPath('Settings', 'Backup & Restore', 'Back up');
    await pressButton(answer);
    expectText(expectedText);
  });

  test('a fresh install restores one after showing what it holds', async () => {
    const app = await renderApp();
    app.services.files.setPickedFile(JSON.stringify(backupFile));
    await pressButton('Restore from a backup');
    expectText(/5 shifts from Dec 30, 2026 to Jan 15, 2027/);
    await pressButton('Replace my data');
    expectText('On the clock');
  });

  test('a refused file is explained', async () => {
    const app = await renderApp();
    app.services.files.setPickedFile('Start date,Gross');
    await pressButton('Restore from a backup');
    expectText('That file isn’t a Paydial backup.');
  });
});

describe('Erase all data', () => {
  const openErase = () => openPath('Settings', 'Reminders & Shortcuts', 'Erase all data');

  test('offers a backup first, and erases nothing until confirmed', async () => {
    const app = await renderApp({ data });
    await openErase();
    await pressButton('Back up first');
    await pressButton('Cancel');
    expect(app.services.files.getCachedFiles()).toHaveLength(1);
    expect(listStoredShifts(app)).toHaveLength(1);
  });

  test('returns to the fresh state without a restart', async () => {
    await renderApp({ data });
    await openErase();
    await pressButton('Erase everything');
    expectText('Set your pay rate first');
  });

  test('removes the data, notifications, snapshot figures and cached exports', async () => {
    const app = await renderApp({ data });
    await pressButton('Start');
    await openErase();
    await pressButton('Back up first');
    await pressButton('Erase everything');

    const { notifications, files, systemBridge } = app.services;
    expect(app.repository.getStoredData()).toEqual({});
    expect([notifications.getScheduled(), files.getCachedFiles()]).toEqual([[], []]);
    expect(systemBridge.getSnapshot()).toMatchObject({
      state: 'needsRate',
      period: { grossCents: 0 },
    });
  });
});

describe('faults', () => {
  test('corrupt data is reported in a toast', async () => {
    const storage = createFaultyStorage();
    await storage.setMany({ templates: '[{' });
    await renderApp({ repository: createAsyncStorageRepository(storage) });
    expectText(/^Paydial found damage in your saved templates/);
  });

  test('a failed read is reported, and "Try again" loads the data', async () => {
    const repository = createFakeRepository(data);
    repository.setUnreadableEntities(['shiftsByMonth']);
    await renderApp({ repository });
    expectText('Paydial couldn’t read your saved shifts. Nothing was deleted.');

    repository.setUnreadableEntities([]);
    await pressButton('Try again');

    expect(screen.getByLabelText('$160.00, Gross so far')).toBeOnTheScreen();
  });

  test('Pay Rules shows no defaults in place of rules that could not be read', async () => {
    const repository = createFakeRepository(buildAppData({ payRules: { otWeeklyHours: 36 } }));
    repository.setUnreadableEntities(['payRules']);
    await renderApp({ repository });
    await openPath('Settings', 'Pay Rules');
    expect(screen.queryByLabelText('Weekly threshold')).toBeNull();

    repository.setUnreadableEntities([]);
    await pressButton('Try again');

    expect(screen.getByLabelText('Weekly threshold')).toHaveDisplayValue('36');
  });

  test('a render error shows the recovery screen, from which the app restarts', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp({ data });
    const getNow = jest.spyOn(app.services.clock, 'getNow').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await openTab('Pay');
    expectText('Something went wrong');

    getNow.mockRestore();
    await pressButton('Try again');
    await runTimers();

    expectText('Start');
    consoleError.mockRestore();
  });
});
