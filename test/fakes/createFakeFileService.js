export function createFakeFileService() {
  let cachedFiles = [];
  let shareOutcome = 'shared';
  let pickedFile = null;

  return {
    async shareFile(file) {
      if (shareOutcome === 'failed') {
        throw new Error(`Simulated failure to share ${file.fileName}`);
      }
      cachedFiles.push(file);
      return shareOutcome;
    },
    pickFile: async () => pickedFile,
    async deleteCachedFiles() {
      cachedFiles = [];
    },

    getCachedFiles: () => cachedFiles,
    /** `outcome` is a `ShareOutcome` or 'failed'. */
    setShareOutcome(outcome) {
      shareOutcome = outcome;
    },
    setPickedFile(text, sizeBytes = text.length) {
      pickedFile = { sizeBytes, readText: async () => text };
    },
  };
}
