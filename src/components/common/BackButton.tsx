import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelIcon from '../sprites/PixelIcon';
import PressableBase from './PressableBase';

interface BackButtonProps {
  onPress: () => void;
}

export default function BackButton({ onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableBase accessibilityLabel={t('common.back')} onPress={onPress} style={styles.button}>
      <PixelIcon name="back" color={COLORS.inverseText} />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: { paddingLeft: SPACING.md },
});
