import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { ExportFile, FileService, PickedFile } from '../fileService';

const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;
const FILE_SCHEME = 'file://';

async function shareFile({ fileName, mimeType, contents }: ExportFile) {
  if (!(await FileSystem.exists(EXPORT_DIRECTORY))) {
    await FileSystem.mkdir(EXPORT_DIRECTORY);
  }
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await FileSystem.writeFile(path, contents);
  const { success } = await Share.open({
    url: FILE_SCHEME + encodeURI(path),
    type: mimeType,
    failOnCancel: false,
  });
  if (success) {
    return 'shared';
  }
  // On Android, `success` is the receiving app's activity result, which many apps never set.
  return Platform.OS === 'android' ? 'unconfirmed' : 'cancelled';
}

/** iOS returns the URL of a temporary copy; Android returns a content URI, which is read as is. */
function toReadablePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

async function readPickedFile(path: string): Promise<string> {
  try {
    return await FileSystem.readFile(path);
  } finally {
    // The copy would outlive "Erase all data". On Android, `path` is the user's original file.
    if (Platform.OS === 'ios') {
      await FileSystem.unlink(path).catch(error =>
        console.warn('Failed to delete the copy of the picked file.', error),
      );
    }
  }
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: Android's providers often report JSON as application/octet-stream.
    const [file] = await pick({ mode: 'import' });
    const path = toReadablePath(file.uri);
    return {
      sizeBytes: file.size ?? (await FileSystem.stat(path)).size,
      readText: () => readPickedFile(path),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function deleteCachedFiles() {
  if (await FileSystem.exists(EXPORT_DIRECTORY)) {
    await FileSystem.unlink(EXPORT_DIRECTORY);
  }
}

export const phoneFileService: FileService = { shareFile, pickFile, deleteCachedFiles };
