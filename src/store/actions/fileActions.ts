import { fail, succeed, type Result } from '../../domain/result';
import { MAX_BACKUP_BYTES, parseBackup, type Backup } from '../../domain/transfer/backup';
import type { ExportFile, FileService, ShareOutcome } from '../../services/fileService';
import type { RunAction } from '../actionRunner';
import { buildBackupFile, buildCsvFile } from './dataActions';
import { updateDeviceState } from './settingsActions';

type ShareResult = Result<ShareOutcome>;

/** The share sheet and the picker stay outside the action queue: they wait for the user. */
export function createFileActions(runAction: RunAction, files: FileService) {
  async function shareFile(file: Result<ExportFile>): Promise<ShareResult> {
    return file.ok ? files.shareFile(file.value).then(succeed, () => fail('shareFailed')) : file;
  }

  function recordBackup(): Promise<Result> {
    return runAction(context => updateDeviceState(context, { lastBackupAt: context.now }));
  }

  return {
    recordBackup,

    exportCsv: async (): Promise<ShareResult> => shareFile(await runAction(buildCsvFile)),

    async shareBackup(): Promise<ShareResult> {
      const result = await shareFile(await runAction(buildBackupFile));
      if (result.ok && result.value === 'shared') {
        // The backup exists whether or not its date can be stored.
        await recordBackup();
      }
      return result;
    },

    /** Picks and validates a file, and changes nothing. Resolves with null when cancelled. */
    async pickBackup(): Promise<Result<Backup | null>> {
      let text: string;
      try {
        const file = await files.pickFile();
        if (file === null) {
          return succeed(null);
        }
        if (file.sizeBytes > MAX_BACKUP_BYTES) {
          return fail('backupTooLarge');
        }
        text = await file.readText();
      } catch {
        return fail('fileUnreadable');
      }
      return parseBackup(text);
    },
  };
}
