/** A file that the runner chose in the system's picker. */
export interface PickedFile {
  /** On Android it can be a document id until the first read. */
  readonly name: string;
  /** 0 when the file's provider does not report a size. */
  readonly sizeBytes: number;
  /** Resolves to fewer than length bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, never the runner's file. */
  deleteCopy(): void;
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
  /** Deletes every output file and every copy of a picked file. */
  deleteTemporaryFiles(): void;
}
