import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOP_BORDER } from '../../theme/borders';
import { SPACING } from '../../theme/spacing';
import TextRow, { type TextRowProps } from './TextRow';

interface SettingsRowProps extends Pick<
  TextRowProps,
  'label' | 'subtitle' | 'control' | 'onPress'
> {
  /** Full-width controls below the label, such as segments or a button. */
  children?: ReactNode;
}

export default function SettingsRow({ children, ...rowProps }: SettingsRowProps): ReactElement {
  return (
    <View style={TOP_BORDER}>
      <TextRow {...rowProps} />
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACING.md, paddingTop: 0, gap: SPACING.md },
});
