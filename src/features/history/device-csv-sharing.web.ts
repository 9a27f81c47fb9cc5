import type { CsvSharing } from './csv-sharing';

// The browser reads the URL after click() returns.
const URL_LIFETIME_MS = 60_000;

export const deviceCsvSharing: CsvSharing = {
  async shareCsv(fileName, csv) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
  },
};
