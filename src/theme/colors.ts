/** The whole palette. Components use COLORS; only pixel art addresses a tone directly. */
export const TONES = {
  lightest: '#DDEFB3',
  light: '#9FC569',
  dark: '#386537',
  darkest: '#10270F',
} as const;

export const COLORS = {
  background: TONES.lightest,
  /** Only COLORS.text has enough contrast on it. */
  accentBackground: TONES.light,
  inverseBackground: TONES.darkest,
  border: TONES.darkest,
  text: TONES.darkest,
  mutedText: TONES.dark,
  inverseText: TONES.lightest,
  /** Trails, chart lines and filled progress. */
  primaryFill: TONES.darkest,
  /** Courses and chart bars. */
  secondaryFill: TONES.dark,
  /** Chart areas and unfilled progress. */
  tertiaryFill: TONES.light,
} as const;

export const TEXT_COLORS = {
  default: COLORS.text,
  muted: COLORS.mutedText,
  inverse: COLORS.inverseText,
} as const;

export type TextColor = keyof typeof TEXT_COLORS;
