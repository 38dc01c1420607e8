import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnalysis } from '../../hooks/useAnalysis';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useUnits } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import type { Run } from '../../types/run';
import { formatDuration } from '../../utils/format';
import { formatRaceDistance } from '../../utils/formatRaceTitle';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import PixelText from '../common/PixelText';

interface NewRecordsCardProps {
  /** With its stored samples. */
  run: Run;
}

/** Announces the records that run sets. It waits until every earlier run has been searched. */
export default function NewRecordsCard({ run }: NewRecordsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { findNewRecords } = useRuntime().library;
  const isComplete = useAnalysis((state) => state.isComplete);
  const loadRecords = useCallback(
    async () => (isComplete ? findNewRecords(run) : []),
    [isComplete, findNewRecords, run],
  );
  const records = useAsyncResult(loadRecords).value ?? [];
  const headline = records.length > 0 ? t('records.newRecord', { count: records.length }) : null;
  useAnnouncement(headline);
  if (headline === null) return null;

  return (
    <Card variant="accent">
      <FittedText role="heading" align="center">
        {headline}
      </FittedText>
      {records.map(({ distanceM, durationMs, previousMs }) => (
        <View key={distanceM} accessible>
          <FittedText variant="title" align="center">
            {`${formatRaceDistance(distanceM, units)} ${formatDuration(durationMs)}`}
          </FittedText>
          <PixelText variant="label" align="center">
            {previousMs === null
              ? t('records.first')
              : t('records.faster', { gap: formatDuration(previousMs - durationMs) })}
          </PixelText>
        </View>
      ))}
    </Card>
  );
}
