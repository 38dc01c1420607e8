import * as fc from 'fast-check';
import { encodeChunk } from '../../../dev/synthetic/encodeChunk';
import { createSamples } from '../../../test/support/factories';
import {
  ChunkSerializer,
  decodeChunk,
  sampleChunkSchema,
  SAMPLES_PER_CHUNK,
} from '../sampleChunks';

const createScaledArbitrary = (min, max, scale) =>
  fc.integer({ min: min * scale, max: max * scale }).map((integer) => integer / scale);

const sampleArbitrary = fc.record({
  t: fc.integer({ min: 0, max: 4e12 }),
  lat: createScaledArbitrary(-90, 90, 1e7),
  lon: createScaledArbitrary(-180, 180, 1e7),
  altM: fc.option(createScaledArbitrary(-400, 9000, 10)),
  accuracyM: fc.nat(30),
  hr: fc.option(fc.nat(220)),
  cadence: fc.option(fc.nat(2)),
  distM: createScaledArbitrary(0, 300_000, 100),
  movingMs: fc.nat(),
  segmentIndex: fc.nat(1),
  pausedDistM: fc.nat(1),
});

test('samples survive encoding, JSON and decoding unchanged', () => {
  fc.assert(
    fc.property(fc.array(sampleArbitrary, { minLength: 1 }), (samples) => {
      const json = JSON.stringify(encodeChunk(samples, 0));
      expect(decodeChunk(sampleChunkSchema.parse(JSON.parse(json)))).toEqual(samples);
    }),
    { seed: 1 },
  );
});

test('serializing a growing chunk gives the same JSON as serializing it at once', () => {
  fc.assert(
    fc.property(sampleArbitrary, fc.array(fc.array(sampleArbitrary)), (firstSample, batches) => {
      const serializer = new ChunkSerializer(0);
      const samples = [firstSample];
      for (const batch of batches) {
        samples.push(...batch);
        expect(serializer.serializeChunk(samples)).toBe(JSON.stringify(encodeChunk(samples, 0)));
      }
    }),
    { seed: 1 },
  );
});

test('a column omits the repeats of its last entry', () => {
  expect(encodeChunk(createSamples(100), 0)).toMatchObject({
    movingMs: [0, 1000],
    cadence: [null],
    segmentIndex: [0],
  });
});

test('a later chunk decodes without the chunks before it', () => {
  const samples = createSamples(SAMPLES_PER_CHUNK + 5);
  expect(decodeChunk(encodeChunk(samples, 1))).toEqual(samples.slice(-5));
});

test.each([[[]], [[null]], [[1.5]], [['1']]])('the schema rejects the lat column %j', (lat) => {
  const chunk = { ...encodeChunk(createSamples(1), 0), lat };
  expect(sampleChunkSchema.safeParse(chunk).success).toBe(false);
});
