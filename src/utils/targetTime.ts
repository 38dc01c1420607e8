import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { MAX_SPEED_MPS, STOP_SPEED_MPS } from '../engine/samples/speed';
import { t } from '../i18n';
import { formatDuration } from './format';

export const TIME_FIELD_NAMES = ['hours', 'minutes', 'seconds'] as const;

/** A number pad has no colon, so a time is entered in three fields. An empty field counts as 0. */
type TimeFields = Record<(typeof TIME_FIELD_NAMES)[number], string>;

type ParsedTargetTime = { targetMs: number; error: null } | { targetMs: null; error: string };

export function createTimeFields(durationMs: number): TimeFields {
  const [seconds, minutes, hours = '0'] = formatDuration(durationMs).split(':').reverse();
  return { hours, minutes, seconds };
}

/** Accepts any time that the engine could record over lengthM, including 60 minutes or more. */
export function parseTargetTime(fields: TimeFields, lengthM: number): ParsedTargetTime {
  const { hours, minutes, seconds } = fields;
  if (/\D/.test(hours + minutes + seconds) || Number(seconds) >= secondsInMinute) {
    return { targetMs: null, error: t('preRun.target.malformed') };
  }

  const targetS =
    Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds);
  const minS = Math.ceil(lengthM / MAX_SPEED_MPS);
  const maxS = Math.floor(lengthM / STOP_SPEED_MPS);
  if (targetS < minS || targetS > maxS) {
    const [min, max] = [minS, maxS].map((limitS) => formatDuration(limitS * millisecondsInSecond));
    return { targetMs: null, error: t('preRun.target.outOfRange', { min, max }) };
  }
  return { targetMs: targetS * millisecondsInSecond, error: null };
}
