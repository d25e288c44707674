import { buildAppData, parseLocalTime } from '../builders';
import { setUpPreview } from './setUpPreview';

const openPreview = setUpPreview();

test('a tab shows its own screen only', async () => {
  const { page, openTab } = await openPreview();

  await openTab('Pay');

  await page.getByRole('heading', { name: 'Pay', exact: true }).waitFor();
  expect(await page.getByRole('heading', { name: 'Now', exact: true }).count()).toBe(0);
});

test('a shift started by voice is still running after a reload', async () => {
  const app = await openPreview({ data: buildAppData(), now: parseLocalTime('2027-01-14 09:00') });
  await app.callPreview('sendCommand', { type: 'startShift' });

  await app.reload();

  const reply = await app.callPreview('sendCommand', { type: 'startShift' });
  expect(reply).toMatch('A shift is already running');
});
