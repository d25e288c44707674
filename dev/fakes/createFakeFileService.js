/** Shares a file as a download, and picks one with the browser's file chooser. */
export function createFakeFileService() {
  let objectUrls = [];
  return {
    async shareFile({ fileName, mimeType, contents }) {
      const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      return 'shared';
    },
    pickFile: () =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const [file] = input.files;
          resolve({ sizeBytes: file.size, readText: () => file.text() });
        });
        input.click();
      }),
    async deleteCachedFiles() {
      objectUrls.forEach(url => URL.revokeObjectURL(url));
      objectUrls = [];
    },
  };
}
