/** In code points, so that the limit is the same in every script. */
export const MAX_NAME_LENGTH = 40;

/** Not a space, control, lone accent, zero-width character or the blank Braille cell. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

function collapseWhitespace(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Trims the name of a route or run, and puts it on one line. An invisible name becomes empty. */
export function normalizeName(text: string): string {
  return VISIBLE_CHARACTER.test(text) ? collapseWhitespace(text) : '';
}

/** The rule for stored names. Storage version 1 can hold an invisible one, which must still load. */
export function hasValidNameLength(text: string): boolean {
  const codePointCount = [...collapseWhitespace(text)].length;
  return codePointCount >= 1 && codePointCount <= MAX_NAME_LENGTH;
}

/** The rule for typed names. */
export function isValidName(text: string): boolean {
  return hasValidNameLength(normalizeName(text));
}
