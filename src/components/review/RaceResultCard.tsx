import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import type { RunSummary } from '../../types/run';
import { formatDuration } from '../../utils/format';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import PixelText from '../common/PixelText';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import { describeGhostResult, describeRaceResult } from './raceResultText';

interface RaceResultCardProps {
  run: RunSummary;
}

/** Renders nothing for a run that was not a race. */
export default function RaceResultCard({ run }: RaceResultCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (run.result === null) return null;
  const isNewBest = run.result === 'newBest';
  const { headline, explanation } = describeRaceResult(run);
  const ghostResult = describeGhostResult(run);

  return (
    <Card variant="accent">
      <View style={[styles.sprites, !isNewBest && styles.ghostAhead]}>
        <GhostSprite size={isNewBest ? 'md' : 'lg'} />
        <HareSprite size={isNewBest ? 'xl' : 'lg'} pose={isNewBest ? 'victory' : 'idle'} />
      </View>
      <View>
        <FittedText role="heading" variant="headline" align="center">
          {headline}
        </FittedText>
        {run.raceMs !== null && (
          <FittedText align="center" unit={t('history.result.onCourse')}>
            {formatDuration(run.raceMs)}
          </FittedText>
        )}
      </View>
      <PixelText variant="label" align="center">
        {explanation}
      </PixelText>
      {ghostResult !== null && (
        <PixelText variant="label" align="center">
          {ghostResult}
        </PixelText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sprites: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  ghostAhead: { flexDirection: 'row-reverse' },
});
