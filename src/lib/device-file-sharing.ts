import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './file-sharing';

const DIRECTORY_NAME = 'shared';
const IOS_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

function deleteCopies(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const deviceFileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    // The copy stays until the next call: on Android the receiver reads it after the sheet closes.
    deleteCopies();
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
  },
  deleteCopies,
};
