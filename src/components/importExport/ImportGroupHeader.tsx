import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import LabelRow from '../common/LabelRow';
import PixelText from '../common/PixelText';
import PressableBase from '../common/PressableBase';
import type { ResultGroup } from './groupResults';

interface ImportGroupHeaderProps {
  group: ResultGroup;
  isExpanded: boolean;
  onPress: () => void;
}

export default function ImportGroupHeader({
  group,
  isExpanded,
  onPress,
}: ImportGroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const countKey = group.kind === 'skipped' ? 'skippedCount' : 'activityCount';
  const count = t(`importExport.import.${countKey}`, { count: group.results.length });
  const action = t(isExpanded ? 'importExport.import.collapse' : 'importExport.import.expand');

  return (
    <PressableBase
      accessibilityLabel={[group.title, count, action].join(' ')}
      onPress={onPress}
      style={[styles.header, isExpanded && styles.expanded]}
      pressedStyle={styles.pressed}
    >
      <PixelText variant="label">{group.title}</PixelText>
      <LabelRow labels={[count, action]} color="default" />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  header: {
    ...BORDER,
    marginTop: SPACING.md,
    padding: SPACING.md,
    gap: SPACING.sm,
    backgroundColor: COLORS.accentBackground,
  },
  expanded: { marginBottom: SPACING.md },
  pressed: { backgroundColor: COLORS.background },
});
