export interface TextFile {
  /** With its extension, which is all that iOS goes by. */
  name: string;
  mimeType: string;
  text: string;
}

/** The system's share sheet. Closing it without sharing is no error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  sharePicture(name: string, pngBase64: string): Promise<void>;
  /** Removes the files that earlier shares left behind. */
  clearFiles(): Promise<void>;
}
