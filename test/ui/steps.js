import { fireEvent, screen } from '@testing-library/react-native';
import { listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { fillField, openTab, pressButton, pressElement, runTimers } from './renderApp';

function escapeRegExp(text) {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

/** The buttons whose name starts with `text`. */
export function queryRows(text) {
  return screen.queryAllByRole('button', { name: new RegExp(`^${escapeRegExp(text)}`) });
}

export function getRow(text) {
  return screen.getAllByRole('button', { name: new RegExp(`^${escapeRegExp(text)}`) })[0];
}

export function pressRow(text) {
  return pressElement(getRow(text));
}

/** Opens `tabName`, then presses each of `rowTexts` in turn. */
export async function openPath(tabName, ...rowTexts) {
  await openTab(tabName);
  for (const text of rowTexts) {
    await pressRow(text);
  }
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

/** Runs a row's accessibility action, which does what its gesture does. */
export async function runRowAction(text, actionName) {
  fireEvent(getRow(text), 'accessibilityAction', { nativeEvent: { actionName } });
  await runTimers();
}

/** Fills in the open Shift Edit screen. Times are 'HH:mm'. */
export async function enterShiftTimes(app, date, startTime, endTime) {
  await app.pickValue('Start date', date);
  await app.pickValue('Start time', startTime);
  await app.pickValue('End time', endTime);
}

export async function logPastShift(app, date, startTime, endTime) {
  await openPath('Shifts', 'Add shift', 'Log past shift');
  await enterShiftTimes(app, date, startTime, endTime);
  await pressButton('Save');
}

export async function setFirstRate(text) {
  await pressButton('Set your pay rate first');
  await fillField('Hourly rate', text);
  await pressButton('Save');
}

export function listStoredShifts(app) {
  return listAllShifts(app.repository.getStoredData().shiftsByMonth ?? {});
}

export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).toBeNull();
}

/** Expects an element that screen readers read as `label`, such as a statistic's "value, name". */
export function expectLabel(label) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}
