import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import version1Messages from '../../../test/fixtures/watch-messages-v1.json';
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

  test('accepts each message of the first release', () => {
    for (const json of version1Messages[direction]) {
      expect(decodeMessage(json, schema).type).toBe(JSON.parse(json).type);
    }
  });

  test.each(readFixtures('rejected'))('rejects %s', (_, json) => {
    expect(() => decodeMessage(json, schema)).toThrow();
  });
});
