import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { t } from '../i18n';
import type { Units } from '../types/profile';
import { getShortUnitLengthM, getUnitLengthM } from './units';

/** An en dash, which the pixel font has. */
export const MISSING_VALUE = '–';

/** A pace outside this range comes from GPS noise or a standstill. */
const MIN_PACE_S_PER_KM = 60;
const MAX_PACE_S_PER_KM = 3600;

/** Translated once, because distances are formatted at every fix. */
const UNIT_LABELS = t('common.units', { returnObjects: true });

function isPresent(value: number | null): value is number {
  return Number.isFinite(value);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function appendUnit(value: string, suffix: string): string {
  return value === MISSING_VALUE ? value : value + suffix;
}

/** Returns `KM` or `MI`. */
export function getDistanceUnitLabel(units: Units): string {
  return UNIT_LABELS[units].distance;
}

/** Returns `/KM` or `/MI`. */
export function getPaceUnitLabel(units: Units): string {
  return UNIT_LABELS[units].pace;
}

/** Returns `M` or `FT`. */
export function getShortDistanceUnitLabel(units: Units): string {
  return UNIT_LABELS[units].shortDistance;
}

/** Formats a heart rate, a cadence or any other whole number. */
export function formatInteger(value: number | null): string {
  return isPresent(value) ? String(Math.round(value)) : MISSING_VALUE;
}

/** Formats the magnitude of durationMs, to the nearest second, as `5:08` or `1:07:52`. */
export function formatDuration(durationMs: number | null): string {
  if (!isPresent(durationMs)) return MISSING_VALUE;
  const totalSeconds = Math.round(Math.abs(durationMs) / millisecondsInSecond);
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = padTwoDigits(totalSeconds % secondsInMinute);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

const ZERO_DURATION = formatDuration(0);

/** Formats gapMs as `+0:12` or `-0:12`. A gap that rounds to zero has no sign. */
export function formatGap(gapMs: number | null): string {
  const duration = formatDuration(gapMs);
  if (!isPresent(gapMs) || duration === ZERO_DURATION) return duration;
  return `${gapMs > 0 ? '+' : '-'}${duration}`;
}

/** Formats the time per kilometre or mile as `5:08`. */
export function formatPace(paceSPerKm: number | null, units: Units): string {
  if (!isPresent(paceSPerKm) || paceSPerKm < MIN_PACE_S_PER_KM || paceSPerKm > MAX_PACE_S_PER_KM) {
    return MISSING_VALUE;
  }
  // Seconds per kilometre equal milliseconds per metre.
  return formatDuration(paceSPerKm * getUnitLengthM(units));
}

/** Formats a pace as `5:08/KM`. */
export function formatPaceWithUnit(paceSPerKm: number | null, units: Units): string {
  return appendUnit(formatPace(paceSPerKm, units), getPaceUnitLabel(units));
}

/** Formats distanceM in kilometres or miles, as `5.12`. */
export function formatDistance(distanceM: number | null, units: Units, fractionDigits = 2): string {
  if (!isPresent(distanceM)) return MISSING_VALUE;
  return (distanceM / getUnitLengthM(units)).toFixed(fractionDigits);
}

/** Formats distanceM as `5.12 KM`. */
export function formatDistanceWithUnit(
  distanceM: number | null,
  units: Units,
  fractionDigits?: number,
): string {
  const distance = formatDistance(distanceM, units, fractionDigits);
  return appendUnit(distance, ` ${getDistanceUnitLabel(units)}`);
}

/** Formats an elevation, an accuracy or another short length in whole metres or feet. */
export function formatShortDistance(distanceM: number | null, units: Units): string {
  return formatInteger(distanceM === null ? null : distanceM / getShortUnitLengthM(units));
}

/** Formats a short length as `42 M` or `138 FT`. */
export function formatShortDistanceWithUnit(distanceM: number | null, units: Units): string {
  return appendUnit(formatShortDistance(distanceM, units), ` ${getShortDistanceUnitLabel(units)}`);
}

/** Formats a fraction from 0 to 1 as `46%`, rounded down so that no threshold reads as reached. */
export function formatPercent(fraction: number | null): string {
  // Without the epsilon, 0.29 * 100 is 28.999…
  return isPresent(fraction) ? `${Math.floor((fraction + Number.EPSILON) * 100)}%` : MISSING_VALUE;
}
