import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService, OutputFileKind, PickedFile } from '../FileService';

const ROOT_DIRECTORY_NAME = 'import-export';
/** Providers disagree on the MIME types of GPX, TCX and FIT, so a filter would hide valid files. */
const ANY_MIME_TYPE = ['*/*'];
const SHARING_OPTIONS: Record<OutputFileKind, SharingOptions> = {
  gpx: { mimeType: 'application/gpx+xml' },
  backup: { mimeType: 'application/octet-stream' },
};

function getDirectory(...names: string[]): Directory {
  return new Directory(Paths.cache, ROOT_DIRECTORY_NAME, ...names);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** On iOS, File.write appends with a call that raises an Objective-C exception on a full disk. */
function appendText(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

/**
 * iOS supplies a copy in a directory that the system empties, so it is moved at once. Android
 * supplies the runner's own document, which may not be seekable and whose URI lacks the file name.
 * It is copied at the first read, which gives the copy that name.
 */
async function createPickedFile(source: File): Promise<PickedFile> {
  const directory = getDirectory(randomUUID());
  const sizeBytes = source.size ?? 0;
  const isSourceCopy = Platform.OS === 'ios';

  async function createCopy(): Promise<File> {
    directory.create({ intermediates: true });
    await (isSourceCopy ? source.move(directory) : source.copy(directory));
    return new File(directory.list()[0].uri);
  }

  let copy = isSourceCopy ? await createCopy() : null;
  return {
    get name() {
      return (copy ?? source).name;
    },
    sizeBytes,
    async readBytes(offset, length) {
      copy ??= await createCopy();
      return readRange(copy, offset, length);
    },
    deleteCopy: () => deleteDirectory(directory),
  };
}

export const expoFileService: FileService = {
  async pickFiles() {
    const { result } = await File.pickFileAsync({ mimeTypes: ANY_MIME_TYPE, multipleFiles: true });
    return Promise.all((result ?? []).map(createPickedFile));
  },

  async pickFile() {
    const { result } = await File.pickFileAsync({ mimeTypes: ANY_MIME_TYPE, multipleFiles: false });
    return result && createPickedFile(result);
  },

  // The file outlives the share sheet, because an Android app can read it after the sheet closes.
  createOutputFile(kind, fileName) {
    const directory = getDirectory(kind);
    deleteDirectory(directory);
    const file = new File(directory, fileName);
    file.create({ intermediates: true });
    return {
      appendText: (text) => appendText(file, text),
      openShareSheet: () => shareAsync(file.uri, SHARING_OPTIONS[kind]),
      deleteFile: () => deleteDirectory(directory),
    };
  },

  deleteTemporaryFiles: () => deleteDirectory(getDirectory()),
};
