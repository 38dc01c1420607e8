import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_COLORS, type TextColor } from '../../theme/colors';
import { FONT_FAMILY, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

export interface PixelTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export default function PixelText({
  variant = 'body',
  color = 'default',
  align = 'left',
  style,
  ...textProps
}: PixelTextProps): ReactElement {
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        { fontSize, lineHeight, color: TEXT_COLORS[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: FONT_FAMILY,
    textTransform: 'uppercase',
    includeFontPadding: false,
    flexShrink: 1,
    // A word that is longer than the line breaks, and does not cover the controls beside it.
    minWidth: 0,
    maxWidth: '100%',
  },
});
