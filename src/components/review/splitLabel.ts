import type { Units } from '../../types/profile';
import { formatDistance } from '../../utils/format';

/** Formats a full split as its number, and the final partial one as its length, such as `0.20`. */
export function formatSplitLabel(index: number, distanceM: number, units: Units): string {
  const length = formatDistance(distanceM, units);
  return Number(length) < 1 ? length : String(index + 1);
}
