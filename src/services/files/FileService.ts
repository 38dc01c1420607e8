export interface ReadableFile {
  /** Until the first read, it is 0 when the file's provider does not report a size. */
  readonly sizeBytes: number;
  /** Resolves to fewer than length bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** A file that the runner chose in the system's picker, or opened from another app. */
export interface PickedFile extends ReadableFile {
  /** On Android it can be a document id until the first read. */
  readonly name: string;
  /** Deletes the app's temporary copy, never the runner's file. */
  deleteCopy(): void;
}

/** Holds data that is too large for memory. */
export interface TemporaryFile extends ReadableFile {
  appendBytes(bytes: Uint8Array): void;
  deleteFile(): void;
}

export interface OpenedFileListener {
  onFile: (file: PickedFile) => void;
  onError: (error: unknown) => void;
}

export type OutputFileKind = 'gpx' | 'backup';

/** A temporary file that leaves the app through the system's share sheet. */
export interface OutputFile {
  appendText(text: string): void;
  /** Resolves when the sheet closes. The system does not report whether the file was saved. */
  openShareSheet(): Promise<void>;
  deleteFile(): void;
}

export interface FileService {
  /** Resolves to an empty array when the runner cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Resolves to null when the runner cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates an empty file, and deletes the previous one of the same kind. */
  createOutputFile(kind: OutputFileKind, fileName: string): OutputFile;
  createTemporaryFile(): TemporaryFile;
  /**
   * Reports each file that another app opens in this one once, including the one that launched it.
   * Returns a function that removes the listener.
   */
  addOpenedFileListener(listener: OpenedFileListener): () => void;
  /** Deletes every output file, temporary file and copy of a picked file. */
  deleteTemporaryFiles(): void;
}
