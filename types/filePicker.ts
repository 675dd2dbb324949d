/** A file that the user chose, open for reading until `close`. */
export interface PickedFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** The system's file picker, which needs no permission. */
export interface FilePicker {
  /** Undefined if the user chose nothing. No copy of the file outlasts its `close`. */
  pick(): Promise<PickedFile | undefined>;
  /** Removes any copy left by a pick during which the app was killed. */
  clearCopies(): Promise<void>;
}
