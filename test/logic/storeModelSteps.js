import fc from 'fast-check';
import { listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { payRulesArbitrary } from '../arbitraries';
import { buildTemplate, DAY, HOUR, MINUTE } from '../builders';
import { launchStore } from '../startTestStore';

const index = fc.nat(50);
const offset = fc.integer({ min: -3 * DAY, max: DAY });
const duration = fc.integer({ min: -HOUR, max: 25 * HOUR });

function pickItem(items, itemIndex) {
  return items[itemIndex % items.length];
}

function pickShiftId({ app }, shiftIndex) {
  return pickItem(listAllShifts(app.getState().shiftsByMonth), shiftIndex)?.id ?? 'missing';
}

function pickRecordId({ app }, entityName, recordIndex) {
  return pickItem(app.getState()[entityName], recordIndex)?.id ?? 'missing';
}

/** A step that runs with generated parameters; `weight` is its relative frequency. */
function defineStep(name, weight, parameterArbitraries, run) {
  const arbitrary = fc.tuple(...parameterArbitraries).map(parameters => ({
    name,
    run: model => run(model, ...parameters),
    toString: () => `${name}(${JSON.stringify(parameters)})`,
  }));
  return { weight, arbitrary };
}

/** A step that calls the store action `name` with the arguments that `getArguments` returns. */
function defineAction(name, weight, parameterArbitraries = [], getArguments = () => []) {
  return defineStep(name, weight, parameterArbitraries, (model, ...parameters) =>
    model.app.actions[name](...getArguments(model, ...parameters)),
  );
}

function buildInterval({ app }, offsetSeconds, durationSeconds) {
  const start = app.clock.getNow() + offsetSeconds;
  return { start, end: start + durationSeconds };
}

const shiftSteps = [
  defineAction('startShift', 5),
  defineAction('endShift', 5),
  defineAction('startBreak', 2),
  defineAction('endBreak', 2),
  defineAction('reopenShift', 2, [index], (model, shiftIndex) => [pickShiftId(model, shiftIndex)]),
  defineAction('discardShift', 1, [index], (model, shiftIndex) => [pickShiftId(model, shiftIndex)]),
  defineStep('startFromNotification', 1, [index], (model, shiftIndex) =>
    model.app.notifications.pressStartShift(pickShiftId(model, shiftIndex)),
  ),
  defineAction(
    'createShift',
    6,
    [fc.constantFrom('completed', 'scheduled'), offset, duration, fc.boolean()],
    (model, state, offsetSeconds, durationSeconds, allowsFutureEnd) => [
      { state, ...buildInterval(model, offsetSeconds, durationSeconds), reminderLeadMinutes: 60 },
      { allowsFutureEnd },
    ],
  ),
  defineAction(
    'updateShift',
    5,
    [
      index,
      offset,
      duration,
      fc.subarray(['start', 'end', 'state', 'breakMinutes', 'note']),
      fc.constantFrom('completed', 'scheduled', 'skipped'),
    ],
    (model, shiftIndex, offsetSeconds, durationSeconds, fieldNames, state) => {
      const interval = buildInterval(model, offsetSeconds, durationSeconds);
      const fields = { ...interval, state, breakMinutes: 45, note: 'Edited' };
      const changes = Object.fromEntries(fieldNames.map(name => [name, fields[name]]));
      return [pickShiftId(model, shiftIndex), changes];
    },
  ),
  defineStep('deleteShift', 2, [index], async (model, shiftIndex) => {
    const result = await model.app.actions.deleteShift(pickShiftId(model, shiftIndex));
    model.deletedShifts.push(...(result.ok ? [result.value] : []));
    return result;
  }),
  defineStep('restoreShift', 2, [index], ({ app, deletedShifts }, shiftIndex) =>
    deletedShifts.length > 0 ? app.actions.restoreShift(pickItem(deletedShifts, shiftIndex)) : null,
  ),
  defineStep(
    'sendCommand',
    4,
    [fc.constantFrom('startShift', 'endShift', 'getEarnings'), fc.constantFrom(0, 3, HOUR)],
    ({ app }, type, ageSeconds) =>
      app.systemBridge.sendCommand({ type, requestedAt: app.clock.getNow() - ageSeconds }),
  ),
  defineAction('resolveStaleCommand', 2, [fc.boolean()], ({ app }, isConfirmed) => [
    app.getState().deviceState.staleCommands[0]?.commandId,
    isConfirmed,
  ]),
];

const settingsSteps = [
  defineAction('savePayRates', 2, [fc.integer({ min: 1, max: 9 })], (_model, day) => [
    [{ hourlyRate: 1801 + day, effectiveFrom: `2026-11-0${day}` }],
  ]),
  defineAction('deletePayRate', 1, [index], (model, rateIndex) => [
    pickRecordId(model, 'payRates', rateIndex),
  ]),
  defineAction(
    'saveTemplate',
    1,
    [fc.nat(6), fc.constantFrom('keep', 'update', 'remove')],
    (_model, weekday, policy) => [buildTemplate({ weekdays: [weekday] }), policy],
  ),
  defineAction('generateShifts', 1, [], () => [buildTemplate().id]),
  defineAction('deleteTemplate', 1, [], () => [buildTemplate().id, 'remove']),
  defineAction('updatePayRules', 2, [payRulesArbitrary], (_model, payRules) => [payRules]),
  defineAction('updateTaxSettings', 1, [fc.boolean()], (_model, coloradoOn) => [{ coloradoOn }]),
  defineAction('updatePreferences', 1, [], () => [{ defaultReminderLeadMinutes: 15 }]),
  defineAction('savePreTaxDeduction', 1, [], () => [
    { name: 'Health', amountPerCheck: 5000, reducesFica: true },
  ]),
  defineAction('deletePreTaxDeduction', 1, [index], (model, deductionIndex) => [
    pickRecordId(model, 'preTaxDeductions', deductionIndex),
  ]),
  defineAction('requestNotificationPermission', 1),
];

const dataSteps = [
  defineAction('exportCsv', 1),
  defineStep('backUp', 2, [], async model => {
    const { actions, files } = model.app;
    if ((await actions.shareBackup()).ok) {
      files.setPickedFile(files.getCachedFiles().at(-1).contents);
      const picked = await actions.pickBackup();
      expect(picked.error).toBeUndefined();
      model.backup = picked.value;
    }
  }),
  defineStep(
    'restoreBackup',
    1,
    [],
    ({ app, backup }) => backup && app.actions.restoreBackup(backup),
  ),
  defineAction('eraseAllData', 1),
];

const deviceSteps = [
  defineStep(
    'changeClock',
    8,
    [fc.constantFrom(20, 10 * MINUTE, 3 * HOUR, 9 * HOUR, 2 * DAY, -2 * HOUR)],
    ({ app }, seconds) => app.clock.advance(seconds),
  ),
  defineStep(
    'changeZone',
    2,
    [fc.constantFrom('America/Denver', 'Pacific/Kiritimati', 'Pacific/Pago_Pago')],
    ({ app }, timeZone) => {
      app.clock.setTimeZone(timeZone);
      return app.actions.refreshDeviceState();
    },
  ),
  defineStep(
    'restart',
    4,
    [fc.constantFrom(null, null, 'shifts', 'payRates', 'payRules', 'deviceState', '')],
    async (model, unreadableKeyPrefix) => {
      model.storage.faults.unreadableKeyPrefix = unreadableKeyPrefix;
      model.app = await launchStore(model.app);
    },
  ),
  defineStep('failWrites', 1, [], ({ storage }) => {
    storage.faults.isWriteFailing = true;
  }),
  defineStep('clearFaults', 8, [], ({ storage }) => {
    Object.assign(storage.faults, { isWriteFailing: false, unreadableKeyPrefix: null });
  }),
];

export const stepArbitrary = fc.oneof(
  ...shiftSteps,
  ...settingsSteps,
  ...dataSteps,
  ...deviceSteps,
);
