export const FONT_FAMILY = 'PressStart2P';

/**
 * maxScale limits the system font scale: small text grows most, and large numbers not at all.
 * In `label`, `body` and `title`, lineHeight leaves room for names that fall back to a system font.
 */
export const TEXT_VARIANTS = {
  label: { fontSize: 10, lineHeight: 16, maxScale: 1.6 },
  /** The smallest text on Live run. */
  caption: { fontSize: 12, lineHeight: 16, maxScale: 1.5 },
  body: { fontSize: 12, lineHeight: 20, maxScale: 1.5 },
  emphasis: { fontSize: 14, lineHeight: 22, maxScale: 1.3 },
  title: { fontSize: 16, lineHeight: 24, maxScale: 1.25 },
  value: { fontSize: 20, lineHeight: 26, maxScale: 1.2 },
  metric: { fontSize: 28, lineHeight: 34, maxScale: 1 },
  headline: { fontSize: 32, lineHeight: 40, maxScale: 1 },
  display: { fontSize: 40, lineHeight: 48, maxScale: 1 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
