import { findRecord, type DistanceRecord, type RecordDistance } from '../../engine/records/records';
import { t } from '../../i18n';
import { formatDuration } from '../../utils/format';

interface RecordText {
  distance: string;
  /** A dash when no run covers the distance. */
  time: string;
  accessibilityLabel: string;
}

export function formatRecord(
  records: readonly DistanceRecord[],
  { id, distanceM }: RecordDistance,
): RecordText {
  const record = findRecord(records, distanceM);
  const text = {
    distance: t(`records.distances.${id}`),
    time: formatDuration(record?.durationMs ?? null),
  };
  return {
    ...text,
    accessibilityLabel: t(record ? 'records.recordLabel' : 'records.noRecordLabel', text),
  };
}
