import type { FileSharing } from './file-sharing';

// The browser reads the URL after click() returns.
const URL_LIFETIME_MS = 60_000;

export const deviceFileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
  },
  // A download leaves no copy in the app's storage.
  deleteCopies: () => undefined,
};
