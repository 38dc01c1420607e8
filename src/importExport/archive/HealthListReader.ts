import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { Parser } from 'saxen';
import { getUnitLengthM } from '../../utils/units';
import type { Listing } from '../ActivitySource';
import { FileError } from '../FileError';
import { parseTime } from '../formats/parseTime';
import { classifyListedSport } from '../formats/sports';
import type { XmlAttributes } from '../formats/XmlTrackReader';
import { MAX_XML_TOKEN_LENGTH } from '../limits';
import type { TimerEvent } from '../Track';

const START_TAG = '<Workout ';
const END_TAG = '</Workout>';
const SPORT_PREFIX = 'HKWorkoutActivityType';
const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const TIMER_COMMANDS = new Map<string | undefined, TimerEvent['command']>([
  ['HKWorkoutEventTypePause', 'pause'],
  ['HKWorkoutEventTypeResume', 'resume'],
]);
/** In metres or milliseconds. */
const UNIT_SIZES = new Map<string | undefined, number>([
  ['m', 1],
  ['km', getUnitLengthM('km')],
  ['mi', getUnitLengthM('mi')],
  ['s', millisecondsInSecond],
  ['min', millisecondsInMinute],
  ['hr', millisecondsInHour],
]);

/** Returns 0 for a missing value or an unknown unit. */
function parseQuantity(value: string | undefined, unit: string | undefined): number {
  return Number(value) * (UNIT_SIZES.get(unit) ?? 0) || 0;
}

function parseWorkout(xml: string): Listing {
  const elements: XmlAttributes[] = [];
  new Parser().on('openTag', (_, getAttributes) => elements.push(getAttributes())).parse(xml);
  const [workout, ...children] = elements;
  const sportLabel = (workout.workoutActivityType ?? '').replace(SPORT_PREFIX, '');
  // Since iOS 16 the distance is a child, and each interval of the workout has one too.
  const distancesM = children
    .filter(({ type }) => type === DISTANCE_TYPE)
    .map(({ sum, unit }) => parseQuantity(sum, unit));
  const routePaths = new Set(children.flatMap(({ path }) => path ?? []));
  const totals = {
    startMs: parseTime(workout.startDate ?? '').timeMs,
    durationMs: Math.round(parseQuantity(workout.duration, workout.durationUnit)),
    distanceM: Math.max(
      parseQuantity(workout.totalDistance, workout.totalDistanceUnit),
      ...distancesM,
    ),
  };
  return {
    filePaths: [...routePaths].map((path) => path.replace(/^\//, '')),
    name: '',
    sport: classifyListedSport(sportLabel, ['', 'Other']),
    timerEvents: children.flatMap(({ type, date = '' }) => {
      const command = TIMER_COMMANDS.get(type);
      return command ? { t: parseTime(date).timeMs, command } : [];
    }),
    totals,
    canBeCropped: false,
  };
}

/**
 * Collects the workouts of Apple Health's export.xml. The rest of that file is gigabytes of other
 * records, so it is searched for <Workout> elements, and only those are parsed.
 */
export class HealthListReader {
  readonly listings: Listing[] = [];
  private readonly decoder = new TextDecoder();
  private pendingXml = '';

  addChunk(chunk: Uint8Array): void {
    this.pendingXml += this.decoder.decode(chunk, { stream: true });
    for (let xml = this.takeWorkout(); xml !== null; xml = this.takeWorkout()) {
      this.listings.push(parseWorkout(xml));
    }
    if (this.pendingXml.length > MAX_XML_TOKEN_LENGTH) throw new FileError('invalidXml');
  }

  /** Removes the next whole workout from pendingXml, with everything before it. */
  private takeWorkout(): string | null {
    const start = this.pendingXml.indexOf(START_TAG);
    const xml = this.pendingXml.slice(start < 0 ? -START_TAG.length : start);
    this.pendingXml = xml;
    if (start < 0) return null;
    const endTag = xml[xml.indexOf('>') - 1] === '/' ? '/>' : END_TAG;
    const endTagIndex = xml.indexOf(endTag);
    if (endTagIndex < 0) return null;
    this.pendingXml = xml.slice(endTagIndex + endTag.length);
    return xml.slice(0, endTagIndex + endTag.length);
  }
}
