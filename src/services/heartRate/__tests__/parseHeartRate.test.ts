import { parseHeartRate } from '../parseHeartRate';

test.each([
  ['an 8-bit value', [0x00, 200], 200],
  ['an 8-bit value before an RR interval', [0x10, 72, 0x55, 0x03], 72],
  ['a little-endian 16-bit value', [0x01, 0x04, 0x01], 260],
  ['a strap with skin contact', [0x06, 150], 150],
  ['a strap without skin contact', [0x04, 150], null],
  ['a truncated 16-bit value', [0x01, 150], null],
  ['an empty measurement', [], null],
])('parses %s', (_, bytes, expected) => {
  expect(parseHeartRate(bytes)).toBe(expected);
});
