import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import Button, { type ButtonProps } from '../common/Button';
import TextRow from '../common/TextRow';

const BUTTON_WIDTH = 112;

interface NoticeRowProps {
  title: string;
  detail: string;
  action: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

/** States what a run's figures leave out or include, beside the button that changes it. */
export default function NoticeRow({ title, detail, action }: NoticeRowProps): ReactElement {
  return (
    <View style={styles.notice}>
      <TextRow
        label={title}
        subtitle={detail}
        color="default"
        control={<Button {...action} variant="secondary" style={styles.button} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...BORDER, backgroundColor: COLORS.accentBackground },
  button: { width: BUTTON_WIDTH },
});
