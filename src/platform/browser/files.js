const OBJECT_URL_LIFETIME_MS = 60_000;

function pickFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, file });
    });
    input.click();
  });
}

/** The pickers resolve to `{name, size, file}` for `api.upload`, or to null when cancelled. */
export const files = {
  async shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
  },
  // A browser's downloads belong to its user.
  deleteDownloads: async () => {},
  pickDocument: () => pickFile('.csv,.tsv,.txt,.xlsx'),
  pickImage: () => pickFile('image/jpeg,image/png,image/webp'),
};
