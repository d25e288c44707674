import { useEffect, useState } from 'react';
import { readSettings } from '../previewSettings';

const VOICE_COMMANDS = [
  { type: 'startShift', phrase: 'Start shift' },
  { type: 'endShift', phrase: 'End shift' },
  { type: 'getEarnings', phrase: 'How much have I earned' },
];

const DATA_ACTIONS = [
  { label: 'A few months', run: preview => preview.replaceWithDemoData(4) },
  { label: 'Ten years', run: preview => preview.replaceWithDemoData(120) },
  { label: 'Fresh install', run: preview => preview.clearStorage() },
];

const SWITCHES = [
  { name: 'uses24HourClock', label: '24-hour clock' },
  { name: 'fontScale', label: '200% text', onValue: 2, offValue: 1, needsReload: true },
  { name: 'isReadFailing', label: 'Storage reads fail', needsReload: true },
  { name: 'isWriteFailing', label: 'Storage writes fail' },
];

export function ControlPanel({ getAppWindow }) {
  const [settings, setSettings] = useState(readSettings);
  const [reply, setReply] = useState('The reply appears here.');

  // The app's iframe writes the settings, which raises this event here.
  useEffect(() => {
    const refreshSettings = () => setSettings(readSettings());
    window.addEventListener('storage', refreshSettings);
    return () => window.removeEventListener('storage', refreshSettings);
  }, []);

  async function runControl(run, needsReload) {
    await run(getAppWindow().preview);
    if (needsReload) {
      getAppWindow().location.reload();
    }
  }

  function updateSettings(changes, needsReload) {
    setSettings({ ...settings, ...changes });
    return runControl(preview => preview.updateSettings(changes), needsReload);
  }

  async function sendCommand(type) {
    setReply(await getAppWindow().preview.sendCommand({ type }));
  }

  return (
    <aside className="panel">
      <h1>Paydial preview</h1>
      <section>
        <h2>Voice commands</h2>
        {VOICE_COMMANDS.map(({ type, phrase }) => (
          <button key={type} onClick={() => sendCommand(type)}>
            “{phrase}”
          </button>
        ))}
        <output>{reply}</output>
      </section>
      <section>
        <h2>Replace the data</h2>
        {DATA_ACTIONS.map(({ label, run }) => (
          <button key={label} onClick={() => runControl(run, true)}>
            {label}
          </button>
        ))}
      </section>
      <section>
        <h2>Device</h2>
        <label>
          Notifications
          <select
            value={settings.notificationPermission}
            onChange={({ target }) => updateSettings({ notificationPermission: target.value })}
          >
            <option value="undetermined">Not asked</option>
            <option value="granted">Allowed</option>
            <option value="denied">Denied</option>
          </select>
        </label>
        {SWITCHES.map(({ name, label, onValue = true, offValue = false, needsReload }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={settings[name] === onValue}
              onChange={({ target }) =>
                updateSettings({ [name]: target.checked ? onValue : offValue }, needsReload)
              }
            />
          </label>
        ))}
      </section>
      <p>Dark mode follows your system. Escape closes a sheet, as Android’s back button does.</p>
    </aside>
  );
}
