import { screen } from '@testing-library/react-native';
import { buildAppData } from '../builders';
import { createFakeRepository } from '../fakes/createFakeRepository';
import { openTab, renderApp } from './renderApp';

test('opens on the Now tab and hides the splash', async () => {
  const app = await renderApp();

  expect(screen.getByTestId('tab-Now')).toBeSelected();
  expect(app.services.splash.isVisible()).toBe(false);
});

test.each(['Shifts', 'Pay', 'Settings'])('opens the %s tab', async name => {
  await renderApp();

  await openTab(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('reads the time zone again on return to the foreground', async () => {
  const app = await renderApp();
  await app.setAppState('background');
  app.services.clock.setTimeZone('Europe/Paris');

  await app.setAppState('active');

  expect(app.getStore().getState().timeZone).toBe('Europe/Paris');
});

test('keeps a shift started by voice running after a relaunch', async () => {
  const app = await renderApp({ data: buildAppData() });
  await app.sendCommand({ type: 'startShift' });

  await app.relaunch({ afterSeconds: 600 });

  expect(await app.sendCommand({ type: 'startShift' })).toMatch('A shift is already running');
});

test('asks for an update when the data is from a newer version', async () => {
  const repository = { ...createFakeRepository(), load: async () => ({ status: 'newerVersion' }) };

  await renderApp({ repository });

  expect(screen.getByText('Update Paydial to continue')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-Now')).toBeNull();
});
