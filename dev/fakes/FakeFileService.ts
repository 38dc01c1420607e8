import type {
  FileService,
  OpenedFileListener,
  OutputFile,
  OutputFileKind,
  PickedFile,
  TemporaryFile,
} from '../../src/services/files/FileService';

export interface MemoryFile {
  name: string;
  content: string | Uint8Array;
}

export function createPickedFile({ name, content }: MemoryFile): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    deleteCopy: () => undefined,
  };
}

/** A file picker and a share sheet that answer at once, on files in memory. */
export class FakeFileService implements FileService {
  /** What the runner chooses in pickFiles. */
  multipleSelection: readonly MemoryFile[] = [];
  /** What the runner chooses in pickFile. Sharing a backup sets it to that backup. */
  singleSelection: MemoryFile | null = null;
  lastSharedFile: { name: string; content: string } | null = null;
  /** The names of the files that the real service would hold in the app's cache directory. */
  readonly temporaryFileNames = new Map<MemoryFile | TemporaryFile | OutputFileKind, string>();
  private readonly openedFileListeners = new Set<OpenedFileListener>();

  async pickFiles(): Promise<PickedFile[]> {
    return this.multipleSelection.map((file) => this.copyFile(file));
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.singleSelection && this.copyFile(this.singleSelection);
  }

  createOutputFile(kind: OutputFileKind, name: string): OutputFile {
    const parts: string[] = [];
    this.temporaryFileNames.set(kind, name);
    return {
      appendText: (text) => void parts.push(text),
      openShareSheet: async () => {
        this.lastSharedFile = { name, content: parts.join('') };
        if (kind === 'backup') this.singleSelection = this.lastSharedFile;
      },
      deleteFile: () => void this.temporaryFileNames.delete(kind),
    };
  }

  createTemporaryFile(): TemporaryFile {
    let buffer = new Uint8Array();
    const file = {
      sizeBytes: 0,
      readBytes: async (offset: number, length: number) =>
        buffer.subarray(offset, Math.min(offset + length, file.sizeBytes)),
      appendBytes: (bytes: Uint8Array) => {
        const content = buffer.subarray(0, file.sizeBytes);
        file.sizeBytes += bytes.length;
        if (file.sizeBytes > buffer.length) {
          buffer = new Uint8Array(2 * file.sizeBytes);
          buffer.set(content);
        }
        buffer.set(bytes, content.length);
      },
      deleteFile: (): void => void this.temporaryFileNames.delete(file),
    };
    this.temporaryFileNames.set(file, 'content');
    return file;
  }

  addOpenedFileListener(listener: OpenedFileListener): () => void {
    this.openedFileListeners.add(listener);
    return () => this.openedFileListeners.delete(listener);
  }

  /** Acts as another app that opens file in this one. */
  openFile(file: MemoryFile): void {
    for (const { onFile } of this.openedFileListeners) onFile(this.copyFile(file));
  }

  deleteTemporaryFiles(): void {
    this.temporaryFileNames.clear();
  }

  private copyFile(file: MemoryFile): PickedFile {
    this.temporaryFileNames.set(file, file.name);
    return {
      ...createPickedFile(file),
      deleteCopy: () => void this.temporaryFileNames.delete(file),
    };
  }
}
