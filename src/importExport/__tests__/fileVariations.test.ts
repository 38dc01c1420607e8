import * as fc from 'fast-check';
import { gzipSync, zipSync } from 'fflate';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { BACKUP_V1, GPX, recordLine, TCX } from '../../../test/fixtures/import/importFixtures';
import { decompressGzip } from '../formats/decompressGzip';
import {
  MAX_FIT_BYTES,
  MAX_FIT_MESSAGE_COUNT,
  MAX_IMPORT_BYTES,
  MAX_POINT_COUNT,
  MAX_TRACK_COUNT,
  MAX_XML_TOKEN_LENGTH,
} from '../limits';
import { CHUNK_BYTES } from '../readChunks';
import { readKinds, readRun } from './fileActions';

const FIT = new FitBuilder().addSession(recordLine(200)).getBytes();
const GZIP = gzipSync(Buffer.from(GPX));

/** An unfinalized FIT in which each two zeros are another file_id message. */
function createMessageFlood() {
  const start = new FitBuilder().getBytes().slice(0, -2).fill(0, 4, 8);
  return Buffer.concat([start, Buffer.alloc(2 * MAX_FIT_MESSAGE_COUNT)]);
}

describe.each([
  ['GPX', GPX],
  ['TCX', TCX],
])('a %s activity', (_format, xml) => {
  test('becomes a run that starts at its first point and excludes its pause', async () => {
    expect(await readRun(xml)).toMatchObject({
      name: 'Tiergarten Süd',
      startedAt: '2025-06-01T07:00:00.000Z',
      movingMs: 70_000,
      // 14 steps of 0.00015 degrees, at 111,195 m per degree.
      distanceM: expect.closeTo(233.5, 1),
      maxHr: 150,
      avgCadence: 170,
      sampleSource: 'import',
    });
  });

  test.each([
    ['spaces before the declaration', `\n   ${xml}`],
    ['a byte-order mark', `\ufeff${xml}`],
    ['no declaration', xml.replace(/<\?xml.*\?>/, '')],
    ['CRLF', xml.replaceAll('\n', '\r\n')],
    ['a prefix on every element', xml.replace(/<(\/?)(?:\w+:)?(?=\w)/g, '<$1x:')],
    ['CDATA', xml.replace('Süd', '<![CDATA[Süd]]>')],
    ['a character reference', xml.replace('ü', '&#252;')],
    ['a decomposed accent', xml.normalize('NFD')],
    ['spaces around values', xml.replace(/>([^<\s][^<]*)</g, '>\n $1 \n<')],
    ['fractions of seconds', xml.replaceAll('Z<', '.000000Z<')],
    ['times with no zone', xml.replaceAll('Z<', '<')],
    ['an empty segment', xml.replace(/<(trkseg|Track)>/g, '<$1/><$1>')],
    ['gzip', gzipSync(Buffer.from(xml))],
    [
      'a character split between two reads',
      xml.replace(
        '?>',
        `?><!--${'€'.repeat(20_000)}-->`.concat(`<!--${'€'.repeat(20_001)}-->`.repeat(7)),
      ),
    ],
  ])('gives the same run with %s', async (_variation, content) => {
    expect(await readRun(content)).toEqual(await readRun(xml));
  });

  test.each([
    ['& Zoo', '& Zoo'],
    ['&#x1F407;&#128007;', '🐇🐇'],
    ['&amp;#128007;', '&#128007;'],
  ])('reads %s in a name as %s', async (text, expectedText) => {
    expect((await readRun(xml.replace('Süd', text))).name).toBe(`Tiergarten ${expectedText}`);
  });

  test.each(['RUN.GPX', 'run.fit', 'download'])('is recognized under the name %s', async (name) => {
    expect(await readRun(xml, { name })).toEqual(await readRun(xml));
  });

  test.each([
    ['T09:0', '+02:00', 120],
    ['T03:3', '-0330', -210],
  ])('takes its UTC offset from times such as %s0:00%s', async (time, zone, utcOffsetMinutes) => {
    const content = xml.replaceAll('T07:0', time).replaceAll('Z<', `${zone}<`);
    expect(await readRun(content)).toEqual({ ...(await readRun(xml)), utcOffsetMinutes });
  });

  test.each([
    ['no time', xml.replace(/<time>[^<]*07:00:10Z<\/time>/i, '')],
    ['a placeholder time', xml.replace('2025-06-01T07:00:10Z', '1970-01-01T00:00:00Z')],
    ['no position', xml.replace('52.500300', '')],
    ['the position 0, 0', xml.replace(/52\.500300(.*?)13\.350000/, (_, middle) => `0${middle}0`)],
  ])('keeps its totals when a point has %s', async (_defect, content) => {
    const { distanceM, movingMs, samples } = await readRun(xml);
    const run = await readRun(content);
    expect(run).toMatchObject({ distanceM, movingMs });
    expect(run.samples).toHaveLength(samples.length - 1);
  });
});

test.each([
  ['an empty file', 'empty', ''],
  ['an empty gzip', 'empty', gzipSync(new Uint8Array())],
  ['a GPX that ends before its first point', 'truncated', GPX.slice(0, GPX.indexOf('<trkpt'))],
  ['a FIT that ends in its header', 'truncated', FIT.slice(0, 13)],
  ['an unescaped <', 'invalidXml', GPX.replace('Süd', '< Zoo')],
  ['deep nesting', 'xmlTooDeep', gzipSync(Buffer.from(`<gpx>${'<a>'.repeat(1_000_000)}`))],
  ['a tag that never ends', 'invalidXml', `<gpx><trk ${'a'.repeat(MAX_XML_TOKEN_LENGTH * 20)}`],
  ['UTF-16', 'notUtf8', Buffer.from(`\ufeff${GPX}`, 'utf16le')],
  ['Latin-1', 'notUtf8', Buffer.from(GPX, 'latin1')],
  ['local date notation', 'invalidTimes', GPX.replaceAll('2025-06-01T', '01/06/2025 ')],
  ['a sign-in page', 'unknownFormat', '<!DOCTYPE html><html><body>Sign in<br></body></html>'],
  ['a photo', 'unknownFormat', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16)],
  ['a backup', 'backupFile', BACKUP_V1],
  ['waypoints', 'waypointsOnly', '<gpx><wpt lat="52.5" lon="13.3"/></gpx>'],
  ['a FIT without records', 'noTrack', new FitBuilder().getBytes()],
  [
    'neither positions nor distances',
    'noDistance',
    TCX.replace(/<(Position|DistanceMeters)>.*<\/\1>/g, ''),
  ],
  ['an oversized FIT', 'tooLarge', Buffer.concat([FIT], MAX_FIT_BYTES + 1)],
  ['too many tracks', 'tooManyPoints', `<gpx>${'<trk/>'.repeat(MAX_TRACK_COUNT + 1)}`],
  ['too many FIT messages', 'tooManyPoints', createMessageFlood()],
  ['too many points', 'tooManyPoints', `<gpx><trk>${'<trkpt/>'.repeat(MAX_POINT_COUNT + 1)}`],
])('rejects %s as %s', async (_description, errorCode, content) => {
  expect(await readKinds(content)).toEqual([errorCode]);
});

test('rejects a file above MAX_IMPORT_BYTES after reading only its header', async () => {
  const file = {
    sizeBytes: MAX_IMPORT_BYTES + 1,
    readBytes: jest.fn(async () => Buffer.from(GPX)),
  };
  expect(await readKinds(GPX, file)).toEqual(['tooLarge']);
  expect(file.readBytes).toHaveBeenCalledTimes(1);
});

test('stops reading an oversized file whose size is unknown', async () => {
  const chunk = new Uint8Array(CHUNK_BYTES);
  const readBytes = async (_offset, length) => chunk.subarray(0, length);
  expect(await readKinds(GPX, { sizeBytes: 0, readBytes })).toEqual(['tooLarge']);
});

test('rejects a gzip that expands beyond MAX_IMPORT_BYTES', async () => {
  const member = gzipSync(new Uint8Array(MAX_IMPORT_BYTES / 100));
  expect(await readKinds(Buffer.concat(Array(101).fill(member)))).toEqual(['tooLargeDecompressed']);
});

test('accepts a gzip whose start is far more compressed than its end', async () => {
  const start = gzipSync(new Uint8Array(MAX_IMPORT_BYTES / 5));
  const end = gzipSync(new Uint8Array(MAX_IMPORT_BYTES / 100), { level: 0 });
  await expect(decompressGzip([start, end], async () => undefined)).resolves.not.toHaveLength(0);
});

test('refuses an oversized gzip before it has decompressed MAX_IMPORT_BYTES', async () => {
  const start = gzipSync(new Uint8Array(MAX_IMPORT_BYTES / 5));
  const invalidEnd = new Uint8Array(start.length * 10).fill(0xff);
  expect(await readKinds(Buffer.concat([start, start, invalidEnd]))).toEqual([
    'tooLargeDecompressed',
  ]);
});

test('reports a failed read as unreadable', async () => {
  const readBytes = () => Promise.reject(new Error('The provider is offline'));
  expect(await readKinds(GPX, { readBytes })).toEqual(['unreadable']);
});

test.each([
  ['GPX', Buffer.from(GPX)],
  ['FIT', FIT],
  ['gzip', GZIP],
  ['zip', zipSync({ 'inner.zip': zipSync({ 'run.gpx': Buffer.from(GPX) }) })],
])('any changed byte in a %s gives items or an error code', async (_format, bytes) => {
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
    const kinds = await readKinds(Uint8Array.from(bytes).fill(value, index, index + 1));
    expect(kinds).not.toContain(undefined);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
