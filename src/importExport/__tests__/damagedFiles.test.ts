import { gzipSync } from 'fflate';
import { encodeRunGpx, encodeTcx } from '../../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { GPX, recordLine } from '../../../test/fixtures/import/importFixtures';
import { readItems, readRun } from './fileActions';

const SAMPLES = recordLine(1000);
const LINE_GPX = encodeRunGpx(SAMPLES);
const FIT = new FitBuilder().addSession(SAMPLES).getBytes();
const FORMATS = [
  ['GPX', LINE_GPX],
  ['TCX', encodeTcx(SAMPLES)],
  ['FIT', FIT],
  ['gzipped GPX', gzipSync(Buffer.from(LINE_GPX))],
];

test.each(FORMATS)('a whole %s is not partial', async (_format, content) => {
  expect(await readItems(content)).toMatchObject([{ kind: 'run', isPartial: false }]);
});

test.each(FORMATS)('a %s that is cut off gives its first part', async (_format, content) => {
  expect(await readItems(content.slice(0, content.length * 0.9))).toMatchObject([
    { run: { distanceM: expect.closeTo(900, -2) }, isPartial: true },
  ]);
});

test('a FIT gives its first part wherever in a record it is cut', async () => {
  const startIndex = Math.floor(FIT.length / 2);
  for (let length = startIndex; length < startIndex + 60; length += 1) {
    expect((await readRun(FIT.slice(0, length))).distanceM).toBeCloseTo(500, -2);
  }
});

test.each([
  ['a FIT whose header has no length', FIT.slice().fill(0, 4, 8)],
  ['a FIT without a session', new FitBuilder().addRecords(SAMPLES).getBytes()],
  ['a GPX without its <trkseg>', LINE_GPX.replace('<trkseg>', '')],
  [
    'a GPX that ends in erased bytes',
    Buffer.from(LINE_GPX).fill(0xff, LINE_GPX.indexOf('</trkseg>')),
  ],
  ['a GPX that ends in zeros', LINE_GPX.replace(/<\/trkseg>[^]*/, '\0'.repeat(500))],
])('%s gives the whole run, marked as partial', async (_description, content) => {
  expect(await readItems(content)).toMatchObject([
    { run: { distanceM: expect.closeTo(1000, 0), movingMs: 250_000 }, isPartial: true },
  ]);
});

test('a pause is kept when the <trkseg> after it is missing', async () => {
  const content = GPX.replace(/<\/trkseg>\s*<trkseg>/, '</trkseg>');
  expect(await readItems(content)).toEqual([
    { kind: 'run', run: await readRun(GPX), isPartial: true },
  ]);
});

describe('a steady climb of 50 m', () => {
  function encodeClimb(overrideAltitude) {
    return encodeTcx(
      SAMPLES.map((sample, index) => ({
        ...sample,
        altM: overrideAltitude(index) ?? 450 + index / 5,
      })),
    );
  }

  test.each([
    ['leading zeros', (index) => (index < 5 ? 0 : null)],
    ['zeros in the middle', (index) => (index > 100 && index < 150 ? 0 : null)],
    ['a zero at every other point', (index) => (index % 2 ? 0 : null)],
    ['a leading constant', (index) => (index < 5 ? -1 : null)],
    ['the value 65535', (index) => (index % 50 === 9 ? 65_535 : null)],
    ['the value -500', (index) => (index % 50 < 3 ? -500 : null)],
    ['one spike', (index) => (index === 80 ? 2000 : null)],
  ])('is unchanged by %s', async (_description, overrideAltitude) => {
    expect((await readRun(encodeClimb(overrideAltitude))).elevGainM).toBeCloseTo(50, -1);
  });

  test('is read from points of their own', async () => {
    const pattern = /(<Time>.*<\/Time>)([^]*?)(<AltitudeMeters>)/g;
    const content = encodeClimb(() => null).replace(pattern, '$1$2</Trackpoint><Trackpoint>$1$3');
    expect((await readRun(content)).elevGainM).toBeCloseTo(50, -1);
  });

  test('can start at sea level', async () => {
    const run = await readRun(encodeClimb((index) => index / 5));
    expect(run.samples[0].altM).toBe(0);
  });
});
