import { groupShiftsByMonth, listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { DENVER, parseLocalTime } from '../../test/builders';
import { createDemoData } from '../demoData';

export const LONG_NOTE =
  'Covered for the night manager, counted the safe twice, and waited for the late delivery 🚚 until the driver finally showed up.\nAsk about the missing hour.';

export const NOTIFICATIONS_ON = { notificationPermission: 'granted' };

/** Five months of demo data up to Thursday 2027-01-14, with additions and changed settings. */
export function buildDemoData({ shifts = [], payRules, taxSettings, deviceState, ...others } = {}) {
  const data = createDemoData({
    monthCount: 5,
    now: parseLocalTime('2027-01-14 09:41'),
    timeZone: DENVER,
  });
  return {
    ...data,
    shiftsByMonth: groupShiftsByMonth([...listAllShifts(data.shiftsByMonth), ...shifts]),
    payRules: { ...data.payRules, ...payRules },
    taxSettings: { ...data.taxSettings, ...taxSettings },
    deviceState: { ...data.deviceState, ...deviceState },
    ...others,
  };
}

/** Presses the first button whose name starts with `text`. */
export function pressRow(app, text) {
  return app.page
    .getByRole('button', { name: new RegExp(`^${text}`) })
    .first()
    .click();
}

/** Steps that open `tabName`, then press each of `rowTexts` in turn. */
export function createNavigationSteps(tabName, ...rowTexts) {
  return async app => {
    await app.openTab(tabName);
    for (const text of rowTexts) {
      await pressRow(app, text);
    }
  };
}

/** Steps that run each of `stepGroups` in turn. */
export function chainSteps(...stepGroups) {
  return async app => {
    for (const steps of stepGroups) {
      await steps(app);
    }
  };
}
