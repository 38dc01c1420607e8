/** In code points, so that the limit is the same in every script. */
export const MAX_NAME_LENGTH = 40;

/** Trims the name of a route or run, and puts it on one line. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function isValidName(text: string): boolean {
  const codePointCount = [...normalizeName(text)].length;
  return codePointCount >= 1 && codePointCount <= MAX_NAME_LENGTH;
}
