export interface CsvSharing {
  /** Opens the share sheet on a phone, and downloads the file on desktop. */
  shareCsv(fileName: string, csv: string): Promise<void>;
}
