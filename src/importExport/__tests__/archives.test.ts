import { gzipSync, zipSync } from 'fflate';
import { createZip } from '../../../dev/sampleFiles/createZip';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { GPX, recordLine, TCX } from '../../../test/fixtures/import/importFixtures';
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT, MAX_IMPORT_BYTES } from '../limits';
import { createSparseZip64 } from './createSparseZip64';
import { readKinds } from './fileActions';

const FIT = new FitBuilder().addSession(recordLine(400)).getBytes();
const MONITORING_FIT = new FitBuilder('monitoring').addRecords(recordLine(400)).getBytes();
const DIRECTORY_SIGNATURE = 'PK\x01\x02';

/** Returns a zip of two runs, in which changeRecord has changed the first one's directory record. */
function createChangedZip(changeRecord) {
  const zip = Buffer.from(createZip({ 'a.gpx': GPX, 'b.gpx': GPX }));
  changeRecord(zip.subarray(zip.indexOf(DIRECTORY_SIGNATURE)));
  return zip;
}

function nestZips(depth) {
  return createZip(depth === 1 ? { 'run.gpx': GPX } : { 'inner.zip': nestZips(depth - 1) });
}

test.each([
  ['a nested directory', 'export/2025/run.gpx', GPX],
  ['capitals', 'RUN.FIT', FIT],
  ['gzip', 'activities/1.tcx.gz', gzipSync(Buffer.from(TCX))],
  ['an inner zip', 'DI_CONNECT/UploadedFiles_0-_Part1.zip', createZip({ '1.fit': FIT })],
  ['the extension txt', 'upload_1.txt', TCX],
])('a zip gives a run with %s', async (_description, path, content) => {
  expect(await readKinds(createZip({ [path]: content }))).toEqual(['run']);
});

test('a zip without compression gives its run', async () => {
  expect(await readKinds(zipSync({ 'run.fit': FIT }, { level: 0 }))).toEqual(['run']);
});

test.each([
  ['media/1.jpg', 'photo'],
  ['__MACOSX/._run.gpx', 'resource fork'],
  ['export_cda.xml', '<ClinicalDocument/>'],
  ['readme.txt', ''],
  ['steps.fit', MONITORING_FIT],
])('%s is passed over without a result', async (path, content) => {
  expect(await readKinds(createZip({ [path]: content, 'run.gpx': GPX }))).toEqual(['run']);
});

test('a 5 GB Zip64 export is imported without reading its video', async () => {
  const zip = createSparseZip64([
    { path: 'media/marathon.mp4', sizeBytes: 5e9 },
    { path: 'activities/1.gpx', content: GPX },
  ]);
  const readBytes = jest.fn(zip.readBytes);
  expect(await readKinds('', { ...zip, readBytes })).toEqual(['run']);
  expect(readBytes.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(
    100_000,
  );
});

test.each([
  ['an empty entry', 'empty', createZip({ 'a.gpx': '', 'b.gpx': GPX })],
  [
    'an entry with a password',
    'unsupportedZip',
    createChangedZip((record) => record.writeUInt16LE(1, 8)),
  ],
  [
    'an entry larger than it declares',
    'damaged',
    createChangedZip((record) => record.writeUInt32LE(9, 24)),
  ],
  [
    'an oversized entry',
    'tooLargeDecompressed',
    createChangedZip((record) => record.writeUInt32LE(MAX_IMPORT_BYTES + 1, 24)),
  ],
  [
    'a cut-off inner zip',
    'truncated',
    createZip({ 'a.zip': nestZips(1).slice(0, 99), 'b.zip': nestZips(1) }),
  ],
])('%s is skipped as %s, and the next is imported', async (_description, errorCode, content) => {
  expect(await readKinds(content)).toEqual([errorCode, 'run']);
});

test.each([
  [3, 'run'],
  [4, 'zipTooDeep'],
])('%d zips inside each other give %s', async (depth, expectedKind) => {
  expect(await readKinds(nestZips(depth))).toEqual([expectedKind]);
});

test.each([
  ['a cut-off zip', 'truncated', nestZips(1).slice(0, -30)],
  ['an empty zip', 'noActivities', createZip({})],
  ['a zip of photos', 'noActivities', createZip({ '1.jpg': 'photo' })],
])('%s is rejected as %s', async (_description, errorCode, content) => {
  expect(await readKinds(content)).toEqual([errorCode]);
});

test('a zip above MAX_ARCHIVE_BYTES is rejected without a read', async () => {
  const file = { sizeBytes: MAX_ARCHIVE_BYTES + 1, readBytes: jest.fn() };
  expect(await readKinds('', file)).toEqual(['archiveTooLarge']);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a zip that unpacks beyond MAX_ARCHIVE_BYTES is rejected before its first run', async () => {
  const zip = createSparseZip64([
    { path: 'run.gpx', content: GPX },
    { path: 'inner.zip', sizeBytes: 10, unpackedBytes: MAX_ARCHIVE_BYTES },
  ]);
  expect(await readKinds('', zip)).toEqual(['archiveTooLarge']);
});

test('a zip that declares more than MAX_ENTRY_COUNT entries is rejected', async () => {
  const zip = createSparseZip64([{ path: 'run.gpx', content: GPX }], MAX_ENTRY_COUNT + 1);
  expect(await readKinds('', zip)).toEqual(['tooManyEntries']);
});
