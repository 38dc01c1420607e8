import { hasValidNameLength, isValidName, normalizeName } from '../names';

const INVISIBLE_NAMES = ['\u200b', ' \u200d\u2060 ', '\u3164', '\u2800', '\u0301', '\u0007'];

test('normalizeName trims a name and joins its lines', () => {
  expect(normalizeName('  Park\n Loop\t')).toBe('Park Loop');
});

test('normalizeName keeps the zero-width joiner of an emoji', () => {
  expect(normalizeName('🏃\u200d♀\ufe0f')).toBe('🏃\u200d♀\ufe0f');
});

test.each(['A', 'x'.repeat(40), '🏃'.repeat(40), 'e\u0301'.repeat(40), '한강 공원'])(
  'accepts the name %j',
  (name) => expect(isValidName(name)).toBe(true),
);

test.each(['', ' \n ', 'x'.repeat(41), ...INVISIBLE_NAMES])('rejects the name %j', (name) => {
  expect(isValidName(name)).toBe(false);
});

test('hasValidNameLength accepts an invisible name', () => {
  expect(hasValidNameLength('\u200b')).toBe(true);
});
