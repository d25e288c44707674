import type { AppData } from '../../domain/entities/appData';
import { succeed, type Result } from '../../domain/result';
import { serializeBackup, type Backup } from '../../domain/transfer/backup';
import { buildShiftsCsv } from '../../domain/transfer/shiftsCsv';
import type { ExportFile } from '../../services/fileService';
import type { ActionContext } from '../actionContext';
import { createEmptyState } from '../appState';
import { requireAllReadable, rethrowAs } from '../persistence';
import { selectAllShiftPays, selectToday } from '../selectors/paycheckSelectors';
import { logFailure } from '../sync/logFailure';

export async function buildCsvFile(context: ActionContext): Promise<Result<ExportFile>> {
  const state = context.getState();
  requireAllReadable(state);
  return succeed({
    fileName: `paydial-shifts-${selectToday(state, context.now)}.csv`,
    mimeType: 'text/csv',
    contents: buildShiftsCsv(selectAllShiftPays(state, context.now)),
  });
}

export async function buildBackupFile(context: ActionContext): Promise<Result<ExportFile>> {
  const state = context.getState();
  requireAllReadable(state);
  const recoveredValues = await context.repository
    .readRecoveredValues()
    .catch(rethrowAs('readFailed'));
  return succeed({
    fileName: `paydial-backup-${selectToday(state, context.now)}.json`,
    mimeType: 'application/json',
    contents: serializeBackup({ createdAt: context.now, data: state, recoveredValues }),
  });
}

/** Replaces all data with a backup that `pickBackup` has validated. */
export async function restoreBackup(context: ActionContext, backup: Backup): Promise<Result> {
  const { deviceState } = context.getState();
  const data: AppData = {
    ...backup.data,
    deviceState: { ...deviceState, lastBackupAt: backup.createdAt, staleCommands: [] },
  };
  await context.repository.replaceAll(data, backup.recoveredValues).catch(rethrowAs('writeFailed'));
  context.setState({ ...data, unreadableEntities: [], arePayRulesStored: true });
  return succeed(null);
}

export async function eraseAllData(context: ActionContext): Promise<Result> {
  const { clock, notifications, files, systemBridge } = context.services;
  await context.repository.eraseAll().catch(rethrowAs('writeFailed'));
  await Promise.all([
    notifications.cancelAll().catch(logFailure('cancelAll')),
    systemBridge.clearSharedData().catch(logFailure('clearSharedData')),
    files.deleteCachedFiles().catch(logFailure('deleteCachedFiles')),
  ]);
  context.setState(createEmptyState(clock));
  return succeed(null);
}
