import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RangeEnd } from '../../engine/history/trimRange';
import { SPACING } from '../../theme/spacing';
import FittedText from '../common/FittedText';
import StepButton from './StepButton';

interface EndStepperProps {
  end: RangeEnd;
  /** The end's time into the recording. */
  time: string;
  onStep: (sampleCount: number) => void;
}

export default function EndStepper({ end, time, onStep }: EndStepperProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: `trim.ends.${end}` });
  return (
    <View style={styles.row}>
      <FittedText variant="label" color="muted" style={styles.label}>
        {t('label')}
      </FittedText>
      <StepButton label="-" accessibilityLabel={t('earlier')} onStep={() => onStep(-1)} />
      <FittedText align="center" style={styles.time}>
        {time}
      </FittedText>
      <StepButton label="+" accessibilityLabel={t('later')} onStep={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  label: { flex: 1 },
  time: { flex: 2 },
});
