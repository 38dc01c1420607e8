import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { FONT_FAMILY, TEXT_VARIANTS } from '../../theme/typography';
import PixelIcon from '../sprites/PixelIcon';
import PixelText from './PixelText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
}

export default function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <PixelText variant="label" color="muted">
        {label}
      </PixelText>
      <TextInput
        accessibilityLabel={label}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={TEXT_VARIANTS.title.maxScale}
        placeholderTextColor={COLORS.mutedText}
        selectionColor={COLORS.secondaryFill}
        style={styles.input}
        {...inputProps}
      />
      {error ? (
        <View style={styles.error}>
          <PixelIcon name="warning" />
          <PixelText role="alert" variant="label">
            {error}
          </PixelText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    ...BORDER,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    fontFamily: FONT_FAMILY,
    fontSize: TEXT_VARIANTS.title.fontSize,
    includeFontPadding: false,
    color: COLORS.text,
    backgroundColor: COLORS.background,
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
