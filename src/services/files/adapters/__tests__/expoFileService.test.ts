import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { systemLinks } from '../../../links/adapters/systemLinks';
import { expoFileService } from '../expoFileService';

const ROOT_URI = 'file:///cache/import-export';
const COPY_DIRECTORY_URI = `${ROOT_URI}/uuid-1`;
const COPY_URI = `${COPY_DIRECTORY_URI}/Run.gpx`;
const IS_IOS = Platform.OS === 'ios';
const SOURCE_URI = IS_IOS ? 'file:///tmp/Inbox/Run.gpx' : 'content://downloads/document/msf:42';

const mockCalls = [];
const mockExistingUris = new Set();

jest.mock('../../../links/adapters/systemLinks', () => ({
  systemLinks: { addUrlListener: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-1' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockPath {
    static pickFileAsync = jest.fn();
    size = 1234;

    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    create(options) {
      mockExistingUris.add(this.uri);
      mockCalls.push(['create', this.uri, options]);
    }
    delete() {
      mockExistingUris.delete(this.uri);
      mockCalls.push(['delete', this.uri]);
    }
    async move(destination) {
      mockCalls.push(['move', this.uri, destination.uri]);
    }
    async copy(destination) {
      mockCalls.push(['copy', this.uri, destination.uri]);
    }
    list() {
      return [new MockPath(this, 'Run.gpx')];
    }
    open(mode) {
      mockCalls.push(['open', this.uri, mode]);
      return {
        readBytes(length) {
          mockCalls.push(['readBytes', this.offset, length]);
          return Uint8Array.of(7);
        },
        writeBytes: (bytes) => mockCalls.push(['writeBytes', ...bytes]),
        close: () => mockCalls.push(['close']),
      };
    }
  }
  return {
    File: MockPath,
    Directory: MockPath,
    FileMode: { ReadOnly: 'r', Append: 'wa' },
    Paths: { cache: 'file:///cache' },
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  mockCalls.length = 0;
  mockExistingUris.clear();
});

async function pickSource() {
  File.pickFileAsync.mockResolvedValue({ result: [new File(SOURCE_URI)], canceled: false });
  const [file] = await expoFileService.pickFiles();
  return file;
}

test.each([
  ['pickFiles', true, []],
  ['pickFile', false, null],
])('%s offers every file type and can be cancelled', async (method, multipleFiles, expected) => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
  expect(await expoFileService[method]()).toEqual(expected);
  expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'], multipleFiles });
});

test('reads from one temporary copy, and never deletes the source', async () => {
  const file = await pickSource();
  expect(await file.readBytes(10, 20)).toEqual(Uint8Array.of(7));
  await file.readBytes(30, 20);
  file.deleteCopy();
  file.deleteCopy();

  expect(file.name).toBe('Run.gpx');
  expect(mockCalls).toEqual([
    ['create', COPY_DIRECTORY_URI, { intermediates: true }],
    [IS_IOS ? 'move' : 'copy', SOURCE_URI, COPY_DIRECTORY_URI],
    ...[10, 30].flatMap((offset) => [
      ['open', COPY_URI, 'r'],
      ['readBytes', offset, 20],
      ['close'],
    ]),
    ['delete', COPY_DIRECTORY_URI],
  ]);
});

test('knows the size of a picked file before it copies any content', async () => {
  expect(await pickSource()).toMatchObject({ sizeBytes: 1234 });
  expect(mockCalls.map(([method]) => method)).toEqual(IS_IOS ? ['create', 'move'] : []);
});

test.each([
  ['gpx', 'application/gpx+xml'],
  ['backup', 'application/octet-stream'],
])('a %s file replaces the previous one and is shared as %s', async (kind, mimeType) => {
  const uri = `${ROOT_URI}/${kind}/output`;
  mockExistingUris.add(`${ROOT_URI}/${kind}`);
  const file = expoFileService.createOutputFile(kind, 'output');
  file.appendText('ü');
  await file.openShareSheet();

  expect(mockCalls).toEqual([
    ['delete', `${ROOT_URI}/${kind}`],
    ['create', uri, { intermediates: true }],
    ['open', uri, 'wa'],
    ['writeBytes', 0xc3, 0xbc],
    ['close'],
  ]);
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType });
});

test('deleteTemporaryFiles deletes the root directory only while it exists', () => {
  mockExistingUris.add(ROOT_URI);
  expoFileService.deleteTemporaryFiles();
  expoFileService.deleteTemporaryFiles();
  expect(mockCalls).toEqual([['delete', ROOT_URI]]);
});

test('a temporary file lives in a directory of its own, until it is deleted', () => {
  const file = expoFileService.createTemporaryFile();
  mockExistingUris.add(COPY_DIRECTORY_URI);
  file.deleteFile();
  expect(mockCalls).toEqual([
    ['create', `${COPY_DIRECTORY_URI}/content`, { intermediates: true }],
    ['delete', COPY_DIRECTORY_URI],
  ]);
});

test('another app can open only a file URL on iOS, and only a content URL on Android', () => {
  expoFileService.addOpenedFileListener({ onFile: jest.fn(), onError: jest.fn() });
  expect(systemLinks.addUrlListener.mock.lastCall[0]).toBe(IS_IOS ? 'file://' : 'content://');
});

test('a file that another app opens is read from a temporary copy', async () => {
  const file = await new Promise((onFile, onError) => {
    expoFileService.addOpenedFileListener({ onFile, onError });
    systemLinks.addUrlListener.mock.lastCall[1].onUrl(SOURCE_URI);
  });
  await file.readBytes(0, 1);
  expect(mockCalls).toContainEqual(['open', COPY_URI, 'r']);
});
