import { millisecondsInMinute, millisecondsInSecond, minutesInHour } from 'date-fns/constants';

const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:Z|([+-])(\d\d):?(\d\d)?)?$/;

interface ZonedTime {
  /** NaN when the text is not an ISO 8601 time. */
  timeMs: number;
  /** Minutes east of UTC. It is 0 for a time without a zone. */
  offsetMinutes: number;
}

/**
 * Gives Date.parse only the one form that every engine reads alike. date-fns's parseISO takes
 * several times as long, and a file has one time per point.
 */
export function parseTime(text: string): ZonedTime {
  const match = TIME_PATTERN.exec(text);
  if (!match) return { timeMs: NaN, offsetMinutes: 0 };
  const { 1: date, 2: time, 3: fraction, 4: sign, 5: hours, 6: minutes = '0' } = match;
  const offsetMinutes = sign ? Number(sign + hours) * minutesInHour + Number(sign + minutes) : 0;
  const fractionMs = fraction ? Math.round(Number(`.${fraction}`) * millisecondsInSecond) : 0;
  const timeMs = Date.parse(`${date}T${time}Z`) + fractionMs - offsetMinutes * millisecondsInMinute;
  return { timeMs, offsetMinutes };
}
