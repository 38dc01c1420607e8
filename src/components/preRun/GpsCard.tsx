import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ACCURACY_M } from '../../engine/recording/gpsState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUnits } from '../../hooks/useProfile';
import type { GeoPoint } from '../../types/geo';
import type { GpsState } from '../../types/liveRun';
import { formatShortDistanceWithUnit } from '../../utils/format';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import LabelRow from '../common/LabelRow';
import ProgressBar from '../common/ProgressBar';

/** A fix fills one segment of the signal bar for each of these limits that it is within. */
const SEGMENT_ACCURACIES_M = [Infinity, 60, MAX_ACCURACY_M, 20, 10, 5];

interface GpsCardProps {
  gpsState: GpsState;
  fix: GeoPoint | null;
}

export default function GpsCard({ gpsState, fix }: GpsCardProps): ReactElement {
  const { t } = useTranslation();
  const stateLabel = t(`run.gps.${gpsState}`);
  useAnnouncement(stateLabel);

  const accuracyM = fix && fix.accuracyM >= 0 ? fix.accuracyM : null;
  const distance = formatShortDistanceWithUnit(accuracyM, useUnits());
  const accuracyLabel = t('preRun.accuracy', { distance });
  const filledCount = SEGMENT_ACCURACIES_M.filter(
    (limitM) => accuracyM !== null && accuracyM <= limitM,
  ).length;

  return (
    <Card>
      <FittedText variant="title">{stateLabel}</FittedText>
      <ProgressBar
        progress={filledCount / SEGMENT_ACCURACIES_M.length}
        segmentCount={SEGMENT_ACCURACIES_M.length}
        accessibilityLabel={t('preRun.signal')}
      />
      <LabelRow
        labels={gpsState === 'good' ? [accuracyLabel] : [accuracyLabel, t('preRun.signalHint')]}
      />
    </Card>
  );
}
