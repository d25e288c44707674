export interface ExportFile {
  fileName: string;
  mimeType: string;
  contents: string;
}

export interface PickedFile {
  sizeBytes: number;
  /** Reads the file as UTF-8. */
  readText(): Promise<string>;
}

/** Android reports a share as complete only if the receiving app says so, and many do not. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unconfirmed';

export interface FileService {
  /** Writes the file to the cache directory and opens the share sheet. */
  shareFile(file: ExportFile): Promise<ShareOutcome>;
  /** Opens the document picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteCachedFiles(): Promise<void>;
}
