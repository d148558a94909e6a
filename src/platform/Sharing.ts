export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Sharing {
  /** Offers the file in the share sheet. Closing the sheet is not an error. */
  shareFile(file: TextFile): Promise<void>;
  /** Removes shared files, on a platform that has to keep them after the sheet has closed. */
  removeSharedFiles?(): Promise<void>;
}
