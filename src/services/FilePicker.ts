export interface PickedFile {
  /** A copy in the temporary directory of the `FileStore`. The caller deletes it when done. */
  path: string;
  /** The original file name, which is the user's text. */
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to null when cancelled. Android's MIME types for CSV and JSON vary, so the default accepts any file. */
  pickFile: (mimeTypes?: string[]) => Promise<PickedFile | null>;
}
