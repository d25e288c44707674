import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '../../../src/storage/storedFormat';
import { buildAppData, parseLocalTime } from '../../../test/builders';
import { createNavigationSteps } from '../sceneData';

const staleCommand = {
  commandId: 'stale',
  type: 'startShift',
  requestedAt: parseLocalTime('2027-01-14 09:02'),
  source: 'shortcut',
};

export default [
  {
    name: 'launch-newer-version',
    settings: { initialStorageEntries: { [FORMAT_VERSION_KEY]: String(FORMAT_VERSION + 1) } },
  },
  {
    name: 'launch-corrupt-data',
    data: buildAppData(),
    settings: { initialStorageEntries: { templates: '[{"id":' } },
  },
  { name: 'launch-read-failure', data: buildAppData(), settings: { isReadFailing: true } },
  {
    name: 'launch-read-failure-pay-rules',
    data: buildAppData(),
    settings: { isReadFailing: true },
    steps: createNavigationSteps('Settings', 'Pay Rules'),
  },
  {
    name: 'launch-recovery',
    data: buildAppData(),
    async steps(app) {
      // Every amount is formatted with padStart, so the Pay tab throws while it renders.
      await app.page.evaluate('delete String.prototype.padStart');
      await app.openTab('Pay');
      await app.getText('Something went wrong').waitFor();
      await app.page.evaluate('String.prototype.padStart = function () { return String(this); }');
      app.errors.length = 0;
    },
  },
  {
    name: 'launch-write-failure',
    data: buildAppData(),
    settings: { isWriteFailing: true },
    steps: app => app.pressButton('Start'),
  },
  {
    name: 'launch-stale-command',
    data: buildAppData({ deviceState: { staleCommands: [staleCommand] } }),
  },
];
