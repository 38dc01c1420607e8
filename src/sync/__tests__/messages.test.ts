import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  decodeMessage,
  encodeMessage,
  messageToPhoneSchema,
  messageToWatchSchema,
} from '../messages';

function readFixtures(directoryName) {
  const directory = path.join(__dirname, '../../../test/vectors/messages', directoryName);
  return readdirSync(directory).map((name) => [
    name,
    readFileSync(path.join(directory, name), 'utf8'),
  ]);
}

describe.each([
  ['toWatch', messageToWatchSchema],
  ['toPhone', messageToPhoneSchema],
])('%s', (direction, schema) => {
  const fixtures = readFixtures(direction);

  test('has a fixture for every message type', () => {
    const expectedNames = schema.options.map((option) => `${option.shape.type.value}.json`);
    expect(fixtures.map(([name]) => name).sort()).toEqual(expectedNames.sort());
  });

  test.each(fixtures)('decodes and encodes %s without loss', (_, json) => {
    expect(JSON.parse(encodeMessage(decodeMessage(json, schema)))).toEqual(JSON.parse(json));
  });

  test.each(readFixtures('rejected'))('rejects %s', (_, json) => {
    expect(() => decodeMessage(json, schema)).toThrow();
  });
});
