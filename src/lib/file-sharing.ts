export interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'text/plain';
  text: string;
}

export interface FileSharing {
  /** Opens the share sheet on a phone, and downloads the file on desktop. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes what `shareFile` left in the cache directory. */
  deleteCopies(): void;
}
