import { encodeRunGpx, encodeTcx } from '../../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import {
  ACTIVITY_START_MS,
  GPX,
  recordLine,
  TCX,
} from '../../../test/fixtures/import/importFixtures';
import { readItems, readKinds } from './fileActions';

const SAMPLES = recordLine(400);
const untimedGpx = GPX.replace(/<time>.*<\/time>/g, '');
const rteGpx = GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte');

test.each([
  ['a track without times', untimedGpx],
  ['a cycling track without times', untimedGpx.replace('running', 'cycling')],
  ['a track with one time on every point', GPX.replace(/T07:.*Z/g, 'T07:00:00Z')],
  ['a <rte>', rteGpx],
  ['a TCX course', TCX.replace(/Activity\b/g, 'Course').replaceAll('Notes', 'Name')],
])('%s becomes a route', async (_description, content) => {
  const route = { name: 'Tiergarten Süd', lengthM: 250.2, sourceRunId: null };
  expect(await readItems(content)).toMatchObject([{ kind: 'route', route }]);
});

test('a FIT course without a name takes the name of its file', async () => {
  const content = new FitBuilder('course').addRecords(SAMPLES).getBytes();
  const items = await readItems(content, { name: 'Lake 4.5.FIT.gz' });
  expect(items).toMatchObject([{ route: { name: 'Lake 4.5', lengthM: 400 } }]);
});

test.each([
  ['GPX track', 'route', encodeRunGpx],
  ['TCX activity', 'run', encodeTcx],
])(
  'a %s with times computed from one speed is a %s',
  async (_format, expectedKind, encodePoints) => {
    const points = [0, 3, 20, 22, 45, 50, 90, 100].map((index) => ({
      ...SAMPLES[index],
      t: ACTIVITY_START_MS + index * 1437,
      hr: null,
      cadence: null,
    }));
    expect(await readKinds(encodePoints(points))).toEqual([expectedKind]);
  },
);

test('a <rte> beside a <trk> is ignored', async () => {
  const [rte] = /<rte>[^]*<\/rte>/.exec(rteGpx);
  expect(await readKinds(GPX.replace('<trk>', `${rte}<trk>`))).toEqual(['run']);
});

test('a course below 200 m is rejected', async () => {
  const content = new FitBuilder('course').addRecords(recordLine(190)).getBytes();
  expect(await readKinds(content)).toEqual(['routeTooShort']);
});

test('a long name is cut to 40 code points', async () => {
  const [{ route }] = await readItems(untimedGpx.replace('Tiergarten Süd', '🐇'.repeat(50)));
  expect(route.name).toBe('🐇'.repeat(40));
});
