import { createStore } from 'zustand/vanilla';
import type { Result } from '../domain/result';
import type { ActionContext, StoreDependencies } from './actionContext';
import { createActionRunner } from './actionRunner';
import { handleCommand, resolveStaleCommand } from './actions/commandActions';
import { eraseAllData, restoreBackup } from './actions/dataActions';
import { createDeviceActions } from './actions/deviceActions';
import { createFileActions } from './actions/fileActions';
import { deletePayRate, savePayRates } from './actions/payRateActions';
import {
  discardShift,
  endBreak,
  endShift,
  reopenShift,
  startBreak,
  startShift,
} from './actions/runningShiftActions';
import {
  deletePreTaxDeduction,
  savePreTaxDeduction,
  updatePayRules,
  updatePreferences,
  updateTaxSettings,
} from './actions/settingsActions';
import { createShift, deleteShift, restoreShift, updateShift } from './actions/shiftActions';
import { deleteTemplate, generateShifts, saveTemplate } from './actions/templateActions';
import { createInitialState } from './appState';
import { createSynchronizer } from './sync/synchronizer';

export function createAppStore(dependencies: StoreDependencies) {
  const { services } = dependencies;
  const store = createStore(() => createInitialState(services.clock));
  const runAction = createActionRunner(dependencies, store);
  const { requestSynchronization, waitForSynchronization } = createSynchronizer(
    store.getState,
    services,
  );
  store.subscribe(requestSynchronization);

  function bindAction<Parameters extends unknown[], Value>(
    action: (context: ActionContext, ...parameters: Parameters) => Promise<Result<Value>>,
  ) {
    return (...parameters: Parameters) => runAction(context => action(context, ...parameters));
  }

  const actions = {
    startShift: bindAction(startShift),
    endShift: bindAction(endShift),
    reopenShift: bindAction(reopenShift),
    discardShift: bindAction(discardShift),
    startBreak: bindAction(startBreak),
    endBreak: bindAction(endBreak),
    createShift: bindAction(createShift),
    updateShift: bindAction(updateShift),
    deleteShift: bindAction(deleteShift),
    restoreShift: bindAction(restoreShift),
    savePayRates: bindAction(savePayRates),
    deletePayRate: bindAction(deletePayRate),
    saveTemplate: bindAction(saveTemplate),
    deleteTemplate: bindAction(deleteTemplate),
    generateShifts: bindAction(generateShifts),
    updatePayRules: bindAction(updatePayRules),
    updateTaxSettings: bindAction(updateTaxSettings),
    updatePreferences: bindAction(updatePreferences),
    savePreTaxDeduction: bindAction(savePreTaxDeduction),
    deletePreTaxDeduction: bindAction(deletePreTaxDeduction),
    handleCommand: bindAction(handleCommand),
    resolveStaleCommand: bindAction(resolveStaleCommand),
    restoreBackup: bindAction(restoreBackup),
    eraseAllData: bindAction(eraseAllData),
    ...createFileActions(runAction, services.files),
    ...createDeviceActions(runAction, store, services.notifications),
  };

  return { ...store, actions, waitForSynchronization };
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppActions = AppStore['actions'];
