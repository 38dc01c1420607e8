import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPreviousBestMs } from '../../engine/history/attempts';
import { useUnits } from '../../hooks/useProfile';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useLibraryStore } from '../../hooks/useStores';
import { SPACING } from '../../theme/spacing';
import type { RunSummary } from '../../types/run';
import NewBestScene from '../animation/NewBestScene';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import PixelText from '../common/PixelText';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import { describeRaceResult } from './raceResultText';

interface RaceResultCardProps {
  /** Need not be saved. */
  run: RunSummary;
}

/** Renders nothing for a run that was not a race. */
export default memo(function RaceResultCard({ run }: RaceResultCardProps): ReactElement | null {
  const units = useUnits();
  const previousBestMs = useLibraryStore((state) => findPreviousBestMs(run, state.runs));
  const route = useSavedRoute(run.routeId);
  const currentBestMs = route && route.bestRunId !== run.id ? route.bestMs : null;
  const result = describeRaceResult(run, { previousBestMs, currentBestMs }, units);
  if (!result) return null;

  return (
    <Card variant="accent">
      {result.isWon ? (
        <NewBestScene />
      ) : (
        <View style={styles.sprites}>
          <HareSprite size="lg" />
          <GhostSprite size="lg" />
        </View>
      )}
      <View>
        <FittedText role="heading" variant="headline" align="center">
          {result.headline}
        </FittedText>
        {result.time && (
          <FittedText align="center" unit={result.time.unit}>
            {result.time.value}
          </FittedText>
        )}
      </View>
      {result.lines.map((line) => (
        <PixelText key={line} variant="label" align="center">
          {line}
        </PixelText>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  sprites: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
});
