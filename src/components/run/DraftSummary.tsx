import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import type { Draft } from '../../types/liveRun';
import { formatDistance, formatDuration, getDistanceUnitLabel } from '../../utils/format';
import { formatCompactDate, formatRunTime, getRunDate } from '../../utils/formatDate';
import LabelRow from '../common/LabelRow';
import StatGrid from '../common/StatGrid';

interface DraftSummaryProps {
  draft: Draft;
}

export default function DraftSummary({ draft }: DraftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { clock } = useRuntime();
  const startTime = `${formatCompactDate(getRunDate(draft), clock.now())} ${formatRunTime(draft)}`;
  return (
    <>
      <LabelRow labels={[t(`history.modes.${draft.mode}`), startTime]} />
      <StatGrid
        stats={[
          {
            label: t('history.stats.distance'),
            value: formatDistance(draft.samples.at(-1)?.distM ?? 0, units),
            unit: getDistanceUnitLabel(units),
          },
          { label: t('history.stats.time'), value: formatDuration(draft.movingMs) },
        ]}
      />
    </>
  );
}
