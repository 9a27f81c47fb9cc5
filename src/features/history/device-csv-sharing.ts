import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CsvSharing } from './csv-sharing';

export const deviceCsvSharing: CsvSharing = {
  async shareCsv(fileName, csv) {
    // The file outlives the call: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(csv);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
