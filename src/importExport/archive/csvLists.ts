import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { parse as parseDate } from 'date-fns/parse';
import { parse as parseCsv } from 'papaparse';
import { getUnitLengthM } from '../../utils/units';
import type { Listing } from '../ActivitySource';
import { FileError } from '../FileError';
import { classifyListedSport, classifySport } from '../formats/sports';
import { parseStravaDate } from './parseStravaDate';

/** Strava translates its header, but these columns are the same in every language. */
const STRAVA_COLUMNS = { date: 1, name: 2, type: 3, duration: 5, distance: 6 };
const STRAVA_FILE_PATTERN = /^activities\/\S+$/;
const RUNKEEPER_DATE_FORMAT = 'yyyy-MM-dd H:mm:ss';
const RUNKEEPER_TITLES = [/^GPX File/i, /^Type/i, /^Date/i, /^Duration/i, /^Distance/i];
const MIN_COLUMN_COUNT = 3;

type Row = Partial<string[]>;

/** Returns the rows from the header on, without any title that a spreadsheet has above it. */
function parseRows(text: string): Row[] {
  const { data: rows } = parseCsv<Row>(text.replace(/\r\n?/g, '\n'), {
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim(),
  });
  const headerIndex = rows.findIndex((row) => row.filter(Boolean).length >= MIN_COLUMN_COUNT);
  if (headerIndex < 0) throw new FileError('invalidList');
  return rows.slice(headerIndex);
}

function findColumn(header: Row, pattern: RegExp, defaultIndex = -1): number {
  const index = header.findIndex((title = '') => pattern.test(title));
  return index < 0 ? defaultIndex : index;
}

/** Parses `40:00` or `1:05:30`. */
function parseDurationMs(text: string): number {
  const seconds = text
    .split(':')
    .reduce((total, part) => total * secondsInMinute + Number(part), 0);
  return seconds * millisecondsInSecond;
}

/** Parses activities.csv. */
export function parseStravaList(text: string): Listing[] {
  const [header = [], ...rows] = parseRows(text);
  const nameIndex = findColumn(header, /^Activity Name$/i, STRAVA_COLUMNS.name);
  const typeIndex = findColumn(header, /^Activity Type$/i, STRAVA_COLUMNS.type);
  // The distance comes twice, and in metres the second time.
  const distanceIndex = header.lastIndexOf(header[STRAVA_COLUMNS.distance]);
  return rows.map((row) => {
    const filePath = row.find((cell = '') => STRAVA_FILE_PATTERN.test(cell));
    return {
      filePaths: filePath ? [filePath] : [],
      canBeCropped: true,
      name: row[nameIndex] ?? '',
      sport: classifySport(row[typeIndex] ?? ''),
      timerEvents: null,
      totals: {
        startMs: parseStravaDate(row[STRAVA_COLUMNS.date] ?? ''),
        durationMs: Number(row[STRAVA_COLUMNS.duration]) * millisecondsInSecond,
        distanceM: Number(row[distanceIndex]),
      },
    };
  });
}

/** Parses cardioActivities.csv, whose dates are local. */
export function parseRunkeeperList(text: string): Listing[] {
  const [header = [], ...rows] = parseRows(text);
  const unitLengthM = getUnitLengthM(findColumn(header, /^Distance \(mi/i) < 0 ? 'km' : 'mi');
  const columnIndexes = RUNKEEPER_TITLES.map((pattern) => findColumn(header, pattern));
  if (columnIndexes.includes(-1)) throw new FileError('invalidList');
  return rows.map((row) => {
    const [filePath, type, date, duration, distance] = columnIndexes.map(
      (index) => row[index] ?? '',
    );
    return {
      filePaths: filePath ? [filePath] : [],
      canBeCropped: false,
      name: '',
      sport: classifyListedSport(type, ['', 'Other']),
      timerEvents: null,
      totals: {
        startMs: parseDate(date, RUNKEEPER_DATE_FORMAT, 0).getTime(),
        durationMs: parseDurationMs(duration),
        distanceM: Number(distance.replace(',', '.')) * unitLengthM,
      },
    };
  });
}
