import { isValidName, normalizeName } from '../names';

test('normalizeName trims a name and joins its lines', () => {
  expect(normalizeName('  Park\n Loop\t')).toBe('Park Loop');
});

test.each(['A', 'x'.repeat(40), '🏃'.repeat(40), 'e\u0301'.repeat(40), '한강 공원'])(
  'accepts the name %j',
  (name) => expect(isValidName(name)).toBe(true),
);

test.each(['', ' \n ', 'x'.repeat(41)])('rejects the name %j', (name) => {
  expect(isValidName(name)).toBe(false);
});
