import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/spacing';
import type { Route } from '../../types/route';
import type { RunSummary } from '../../types/run';
import { formatRunDate } from '../../utils/formatDate';
import LabelRow from '../common/LabelRow';
import PixelText from '../common/PixelText';
import PressableCard from '../common/PressableCard';
import PixelIcon from '../sprites/PixelIcon';
import { describeAttempt } from './attemptText';

interface AttemptRowProps {
  run: RunSummary;
  route: Route;
}

export default memo(function AttemptRow({ run, route }: AttemptRowProps): ReactElement {
  const navigation = useRootNavigation();
  const date = formatRunDate(run);
  const { time, comparison } = describeAttempt(run, route);

  return (
    <PressableCard
      accessibilityLabel={[time, comparison, date].join(', ')}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      <View style={styles.content}>
        <View style={styles.timeRow}>
          <PixelText variant="title">{time}</PixelText>
          {run.id === route.bestRunId && <PixelIcon name="star" />}
        </View>
        <LabelRow labels={[date, comparison]} />
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xs, gap: SPACING.xxs },
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
