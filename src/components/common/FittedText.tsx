import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { TEXT_COLORS } from '../../theme/colors';
import { ICON_SIZE, SPACING } from '../../theme/spacing';
import { TEXT_VARIANTS } from '../../theme/typography';
import type { IconName } from '../../sprites/icons';
import PixelIcon from '../sprites/PixelIcon';
import { MIN_FONT_SIZE } from './fitFontSize';
import PixelText, { type PixelTextProps } from './PixelText';
import { useFittedFontSize } from './useFittedFontSize';

const UNIT_SIZE_RATIO = 0.4;
const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface FittedTextProps extends Pick<PixelTextProps, 'variant' | 'color' | 'align' | 'role'> {
  children: string;
  /** Follows the text in a smaller size. */
  unit?: string;
  icon?: IconName;
  /** Reserves room for this many glyphs, so that a changing number keeps its size. */
  minGlyphCount?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * A number or a label that shrinks from its variant's size to fit on one line, and wraps only at
 * the minimum size. It takes its width from its parent: in a row, give it `flex` through style.
 */
export default memo(function FittedText({
  children,
  unit,
  icon,
  minGlyphCount = 0,
  variant = 'value',
  color = 'default',
  align = 'left',
  role,
  style,
}: FittedTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  const metrics = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, metrics.maxScale);
  const maxFontSize = metrics.fontSize * scale;
  const suffix = unit ? ` ${unit}` : '';
  const suffixFontSize = Math.max(
    TEXT_VARIANTS.label.fontSize,
    Math.floor(metrics.fontSize * UNIT_SIZE_RATIO),
  );
  const reservedWidth = suffix.length * suffixFontSize + (icon ? ICON_SIZE + SPACING.sm : 0);
  const glyphCount = Math.max(children.toUpperCase().length, minGlyphCount);
  const [fontSize, handleLayout] = useFittedFontSize(glyphCount, reservedWidth, maxFontSize);
  const lineHeight = Math.ceil((fontSize * metrics.lineHeight) / metrics.fontSize);
  const minHeight = metrics.lineHeight * scale;
  const textProps = { color, align, allowFontScaling: false };

  return (
    <View
      onLayout={handleLayout}
      style={[styles.row, { minHeight, justifyContent: JUSTIFICATIONS[align] }, style]}
    >
      {icon && <PixelIcon name={icon} color={TEXT_COLORS[color]} />}
      <PixelText
        {...textProps}
        role={role}
        // The unfitted text of the first frame must not wrap and move its neighbours.
        numberOfLines={
          fontSize === Math.floor(maxFontSize) && fontSize > MIN_FONT_SIZE ? 1 : undefined
        }
        style={{ fontSize, lineHeight }}
      >
        {children}
        {suffix !== '' && (
          <PixelText {...textProps} style={{ fontSize: suffixFontSize, lineHeight }}>
            {suffix}
          </PixelText>
        )}
      </PixelText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
