import type { FileSharing, TextFile } from '@/lib/file-sharing';

export function createFakeFileSharing(): FileSharing & { sharedFiles: TextFile[] } {
  const sharedFiles: TextFile[] = [];
  return {
    sharedFiles,
    shareFile: async (file) => void sharedFiles.push(file),
    deleteCopies: () => void sharedFiles.splice(0),
  };
}
