import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { t } from '../../i18n';
import type { Units } from '../../types/profile';
import { formatDistance, formatShortDistance } from '../../utils/format';
import { getStanding, isShortDistance, roundDistanceM } from '../../utils/formatRace';

/** Spells out the magnitude of durationMs, because a voice reads `5:08` as a time of day. */
export function formatSpokenDuration(durationMs: number): string {
  const totalSeconds = Math.round(Math.abs(durationMs) / millisecondsInSecond);
  if (totalSeconds === 0) return t('cues.duration.subsecond');
  const parts = [
    ['hours', Math.floor(totalSeconds / secondsInHour)],
    ['minutes', Math.floor((totalSeconds % secondsInHour) / secondsInMinute)],
    ['seconds', totalSeconds % secondsInMinute],
  ] as const;
  return parts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`cues.duration.${unit}`, { count }))
    .join(' ');
}

export function formatSpokenDistance(distanceM: number, units: Units, fractionDigits = 2): string {
  const count = Number(formatDistance(distanceM, units, fractionDigits));
  return t(`cues.distance.${units}`, { count });
}

/** Formats distanceM as `80 metres` or `1.2 kilometres`. */
export function formatSpokenRoundDistance(distanceM: number, units: Units): string {
  const roundedM = roundDistanceM(distanceM, units);
  if (!isShortDistance(roundedM, units)) return formatSpokenDistance(roundedM, units, 1);
  return t(`cues.shortDistance.${units}`, { number: formatShortDistance(roundedM, units) });
}

/** Returns a whole sentence. */
export function formatSpokenGap(gapMs: number): string {
  return t(`cues.gap.${getStanding(gapMs)}`, { duration: formatSpokenDuration(gapMs) });
}
