import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { SPACING } from '../../theme/spacing';
import type { RunSummary } from '../../types/run';
import { formatDistanceWithUnit, formatDuration, formatPaceWithUnit } from '../../utils/format';
import { formatCompactDate, formatRunTime, getRunDate } from '../../utils/formatDate';
import LabelRow from '../common/LabelRow';
import PixelText from '../common/PixelText';
import PressableCard from '../common/PressableCard';
import PixelIcon from '../sprites/PixelIcon';
import RunThumbnail from './RunThumbnail';
import { getRunTitle, listRunLabels } from './runTitle';

interface RunRowProps {
  run: RunSummary;
}

export default memo(function RunRow({ run }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clock } = useRuntime();
  const units = useUnits();
  const route = useSavedRoute(run.routeId);
  const isBest = route?.bestRunId === run.id;
  const title = getRunTitle(run, route, units);
  const labels = listRunLabels(run, title, units);
  const date = `${formatCompactDate(getRunDate(run), clock.now())} · ${formatRunTime(run)}`;
  const distance = formatDistanceWithUnit(run.distanceM, units);
  const time = formatDuration(run.movingMs);
  const pace = formatPaceWithUnit(computePaceSPerKm(run.movingMs, run.distanceM), units);
  const summaryParts = [
    title,
    ...labels,
    date,
    distance,
    time,
    pace,
    isBest && t('routes.attempts.best'),
  ];

  return (
    <PressableCard
      accessibilityLabel={summaryParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      thumbnail={<RunThumbnail run={run} />}
    >
      <View style={styles.titleRow}>
        <PixelText numberOfLines={2} style={styles.title}>
          {title}
        </PixelText>
        {isBest && <PixelIcon name="star" />}
      </View>
      {labels.length > 0 && <LabelRow labels={labels} color="default" />}
      <PixelText variant="label" color="muted">
        {date}
      </PixelText>
      <LabelRow labels={[distance, `${time} · ${pace}`]} color="default" />
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
