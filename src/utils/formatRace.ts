import { t } from '../i18n';
import type { Units } from '../types/profile';
import { formatDistanceWithUnit, formatGap, formatShortDistanceWithUnit } from './format';
import { getShortUnitLengthM, getUnitLengthM } from './units';

/** From this many metres or feet, a distance reads better in kilometres or miles. */
const MAX_SHORT_UNIT_COUNT = 1000;
/** A distance that changes with every step is rounded to this many metres or feet. */
const SHORT_UNIT_STEP = 10;
/** From this many kilometres or miles, two decimals would make a label one glyph wider. */
const MAX_TWO_DECIMAL_UNIT_COUNT = 9.99;
/** A smaller gap rounds to 0:00. */
const MIN_GAP_MS = 500;
/** Translated once, because the gap is formatted at every fix. */
const STANDING_LABELS = t('run.race.standings', { returnObjects: true });

export type Standing = 'ahead' | 'behind' | 'even';

export function getStanding(gapMs: number): Standing {
  if (Math.abs(gapMs) < MIN_GAP_MS) return 'even';
  return gapMs > 0 ? 'ahead' : 'behind';
}

/** Formats gapMs as `+0:12 AHEAD`, `-0:12 BEHIND` or `0:00 EVEN`. */
export function formatGapWithDirection(gapMs: number): string {
  return `${formatGap(gapMs)} ${STANDING_LABELS[getStanding(gapMs)]}`;
}

export function isShortDistance(distanceM: number, units: Units): boolean {
  return Math.round(distanceM / getShortUnitLengthM(units)) < MAX_SHORT_UNIT_COUNT;
}

/** Rounds distanceM to tens of metres or feet. */
export function roundDistanceM(distanceM: number, units: Units): number {
  const stepM = SHORT_UNIT_STEP * getShortUnitLengthM(units);
  return Math.round(distanceM / stepM) * stepM;
}

/** Formats distanceM as `123 M` or `2.4 KM`. */
export function formatAdaptiveDistance(
  distanceM: number | null,
  units: Units,
  fractionDigits = 1,
): string {
  return isShortDistance(distanceM ?? 0, units)
    ? formatShortDistanceWithUnit(distanceM, units)
    : formatDistanceWithUnit(distanceM, units, fractionDigits);
}

/** Formats a distance that the runner has yet to cover as `120 M`, `2.41 KM` or `42.2 KM`. */
export function formatDistanceAhead(distanceM: number, units: Units): string {
  const fractionDigits = distanceM / getUnitLengthM(units) < MAX_TWO_DECIMAL_UNIT_COUNT ? 2 : 1;
  return formatAdaptiveDistance(roundDistanceM(distanceM, units), units, fractionDigits);
}

/** Formats distanceM as `120 M TO START` or `2.4 KM TO START`. */
export function formatDistanceToStart(distanceM: number | null, units: Units): string {
  return t('run.race.toStart', { distance: formatAdaptiveDistance(distanceM, units) });
}
