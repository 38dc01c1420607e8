import type { Month } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { id } from 'date-fns/locale/id';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';

const LOCALES = [enUS, de, es, fr, id, it, nl, pt, ru];
const TIME_PATTERN = /(\d{1,2}):(\d\d):(\d\d)/;
const DAY_PERIOD_PATTERN = /\b(a\.?\s?m)\b|午前|上午|(\bp\.?\s?m\b|午後|下午)/i;
const HOURS_PER_DAY_PERIOD = 12;
const NAME_WIDTHS = ['wide', 'abbreviated'] as const;
const NAMES_BY_MONTH = Array.from({ length: monthsInYear }, (_, month) =>
  LOCALES.flatMap(({ localize }) =>
    NAME_WIDTHS.map((width) =>
      localize.month(month as Month, { width, context: 'formatting' }).toLowerCase(),
    ),
  ),
);

/** Returns a number from 1 to 12, or 0 when word is not the start of a month's name. */
function findMonthNumber(word: string): number {
  return 1 + NAMES_BY_MONTH.findIndex((names) => names.some((name) => name.startsWith(word)));
}

/** Returns the year, month and day, or nothing for an ambiguous form such as 01/02/2024. */
function parseDay(text: string): number[] {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  if (/^\d{4}/.test(text)) return numbers;
  if (/^\d+\.\d+\./.test(text)) return numbers.reverse();
  const monthNumber = (text.toLowerCase().match(/\p{L}{3,}/gu) ?? [])
    .map(findMonthNumber)
    .find(Boolean);
  return monthNumber ? [numbers[1], monthNumber, numbers[0]] : [];
}

/** Strava writes a UTC time in the runner's language. Returns NaN for an unknown form. */
export function parseStravaDate(text: string): number {
  const time = TIME_PATTERN.exec(text);
  if (!time) return NaN;
  const [year, month, day] = parseDay(text.slice(0, time.index));
  const [, clockHour, minute, second] = time.map(Number);
  const dayPeriod = DAY_PERIOD_PATTERN.exec(text);
  const addedHours = dayPeriod?.[2] ? HOURS_PER_DAY_PERIOD : 0;
  const hour = dayPeriod ? (clockHour % HOURS_PER_DAY_PERIOD) + addedHours : clockHour;
  return Date.UTC(year, month - 1, day, hour, minute, second);
}
