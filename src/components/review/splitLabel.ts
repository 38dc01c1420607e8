import type { Units } from '../../types/profile';
import type { Split } from '../../types/run';
import { formatDistance } from '../../utils/format';

/** Formats a full split as its number, and the final partial one as its length, such as `0.20`. */
export function formatSplitLabel(split: Pick<Split, 'index' | 'distM'>, units: Units): string {
  const length = formatDistance(split.distM, units);
  return Number(length) < 1 ? length : String(split.index + 1);
}
