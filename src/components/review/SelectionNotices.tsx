import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';
import type { RunSummary } from '../../types/run';
import type { Ride, SampleSelection } from '../../types/sampleSelection';
import { formatDistanceWithUnit, formatDuration } from '../../utils/format';
import NoticeRow from './NoticeRow';
import RideNotice from './RideNotice';

interface SelectionNoticesProps {
  run: RunSummary;
  rides: readonly Ride[];
}

/** A saved run's trim and rides, each with its undo. */
export default function SelectionNotices({ run, rides }: SelectionNoticesProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { changeSampleSelection } = useRuntime().library;
  const showSaveError = useSaveErrorToast();
  const changeSelection = (changes: Partial<SampleSelection>): Promise<void> =>
    changeSampleSelection(run.id, changes).catch(showSaveError);

  return (
    <>
      {run.trim && run.original && (
        <NoticeRow
          title={t('trim.trimmed')}
          detail={t('trim.trimmedDetail', {
            distance: formatDistanceWithUnit(run.original.distanceM, units),
            time: formatDuration(run.original.movingMs),
          })}
          action={{
            label: t('trim.undo'),
            accessibilityLabel: t('trim.undoLabel'),
            onPress: () => changeSelection({ trim: null }),
          }}
        />
      )}
      <RideNotice
        rides={rides}
        areRidesKept={run.areRidesKept}
        onChange={(areRidesKept) => changeSelection({ areRidesKept })}
      />
    </>
  );
}
