export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Sharing {
  /** Offers the file in the share sheet. Closing the sheet is not an error. */
  shareFile(file: TextFile): Promise<void>;
}
