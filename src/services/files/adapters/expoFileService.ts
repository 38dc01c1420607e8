import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import { systemLinks } from '../../links/adapters/systemLinks';
import type { FileService, OutputFileKind, PickedFile } from '../FileService';

const ROOT_DIRECTORY_NAME = 'import-export';
/** Providers disagree on the MIME types of GPX, TCX and FIT, so a filter would hide valid files. */
const ANY_MIME_TYPE = ['*/*'];
const SHARING_OPTIONS: Record<OutputFileKind, SharingOptions> = {
  gpx: { mimeType: 'application/gpx+xml' },
  backup: { mimeType: 'application/octet-stream' },
};
/** On Android, any app could send a file:// URL that points at this app's own data. */
const OPENED_FILE_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';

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
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/**
 * iOS supplies a copy in a directory that the system empties, so it is moved at once. Android
 * supplies the runner's own document, whose URI lacks the file name. It is copied at the first read,
 * which gives the copy that name. It cannot be read in place: it may not be seekable, and
 * expo-file-system opens no handle on most content URIs and lets the rest close at any collection.
 */
async function createPickedFile(source: File): Promise<PickedFile> {
  const directory = getDirectory(randomUUID());
  let sizeBytes = source.size ?? 0;
  const isSourceCopy = Platform.OS === 'ios';

  async function createCopy(): Promise<File> {
    directory.create({ intermediates: true });
    await (isSourceCopy ? source.move(directory) : source.copy(directory));
    const file = new File(directory.list()[0].uri);
    sizeBytes = file.size;
    return file;
  }

  let copy = isSourceCopy ? await createCopy() : null;
  return {
    get name() {
      return (copy ?? source).name;
    },
    get sizeBytes() {
      return sizeBytes;
    },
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
      appendText: (text) => appendBytes(file, new TextEncoder().encode(text)),
      openShareSheet: () => shareAsync(file.uri, SHARING_OPTIONS[kind]),
      deleteFile: () => deleteDirectory(directory),
    };
  },

  createTemporaryFile() {
    const directory = getDirectory(randomUUID());
    const file = new File(directory, 'content');
    file.create({ intermediates: true });
    return {
      get sizeBytes() {
        return file.size;
      },
      readBytes: (offset, length) => Promise.resolve(readRange(file, offset, length)),
      appendBytes: (bytes) => appendBytes(file, bytes),
      deleteFile: () => deleteDirectory(directory),
    };
  },

  addOpenedFileListener({ onFile, onError }) {
    const openUrl = async (url: string): Promise<void> =>
      onFile(await createPickedFile(new File(url)));
    return systemLinks.addUrlListener(OPENED_FILE_PREFIX, {
      onUrl: (url) => void openUrl(url).catch(onError),
      onError,
    });
  },

  deleteTemporaryFiles: () => deleteDirectory(getDirectory()),
};
