import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '../../../src/storage/storedFormat';

export default [
  {
    name: 'launch-newer-version',
    settings: { initialStorageEntries: { [FORMAT_VERSION_KEY]: String(FORMAT_VERSION + 1) } },
  },
];
