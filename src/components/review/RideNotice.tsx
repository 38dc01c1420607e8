import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import type { Ride } from '../../types/sampleSelection';
import { formatDistanceWithUnit } from '../../utils/format';
import NoticeRow from './NoticeRow';

interface RideNoticeProps {
  rides: readonly Ride[];
  areRidesKept: boolean;
  onChange: (areRidesKept: boolean) => unknown;
}

/** Renders nothing for a run without a ride. */
export default function RideNotice({
  rides,
  areRidesKept,
  onChange,
}: RideNoticeProps): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'trim.ride' });
  const units = useUnits();
  if (rides.length === 0) return null;
  const distanceM = rides.reduce((totalM, ride) => totalM + ride.distanceM, 0);
  const label = t(areRidesKept ? 'leaveOut' : 'keep');

  return (
    <NoticeRow
      title={t(areRidesKept ? 'kept' : 'leftOut', { count: rides.length })}
      detail={t('detail', { distance: formatDistanceWithUnit(distanceM, units) })}
      action={{ label, accessibilityLabel: label, onPress: () => onChange(!areRidesKept) }}
    />
  );
}
