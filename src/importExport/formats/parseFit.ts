import { millisecondsInMinute } from 'date-fns/constants';
import FitParser, { type ParsedFit } from 'fit-file-parser';
import { findLowerBound } from '../../engine/interpolation';
import { FileError, withErrorCode } from '../FileError';
import { MAX_FIT_BYTES, MAX_POINT_COUNT } from '../limits';
import {
  createTrack,
  createTrackPoint,
  type TimerEvent,
  type Track,
  type TrackPoint,
} from '../Track';
import { classifySport, type Sport } from './sports';

/** The header's first byte is its own length, and this uint32 is the length of the messages. */
const DATA_LENGTH_OFFSET = 4;
const UNSPECIFIC_SPORTS = ['generic', 'multisport', 'all'];

type FitRecord = NonNullable<ParsedFit['records']>[number];
type FitSession = NonNullable<ParsedFit['sessions']>[number];

function convertRecord(record: FitRecord): TrackPoint {
  const fields = {
    lat: record.position_lat,
    lon: record.position_long,
    altM: record.enhanced_altitude ?? record.altitude,
    t: Number(record.timestamp),
    hr: record.heart_rate,
    cadence: record.cadence && record.cadence + (record.fractional_cadence ?? 0),
  };
  return createTrackPoint(fields, 0);
}

/** FIT has a fixed list of sports, so a name that classifySport does not know is another sport. */
function convertSport(fitSport: FitSession['sport']): Sport {
  if (typeof fitSport !== 'string' || UNSPECIFIC_SPORTS.includes(fitSport)) return 'unknown';
  const sport = classifySport(fitSport);
  return sport === 'unknown' ? 'otherSport' : sport;
}

function listTimerEvents({ events = [] }: ParsedFit): TimerEvent[] {
  return events.flatMap(({ event, event_type: type, timestamp }): TimerEvent[] => {
    if (event !== 'timer' || !timestamp) return [];
    if (type === 'start') return [{ t: Number(timestamp), command: 'resume' }];
    return String(type).startsWith('stop') ? [{ t: Number(timestamp), command: 'pause' }] : [];
  });
}

function getUtcOffsetMinutes({ activity }: Partial<ParsedFit>): number | null {
  const offsetMs = Number(activity?.local_timestamp) - Number(activity?.timestamp);
  return Number.isNaN(offsetMs) ? null : Math.round(offsetMs / millisecondsInMinute);
}

/** Returns one track per session, such as each leg of a triathlon. */
function splitSessions(fit: ParsedFit, points: readonly TrackPoint[]): Track[] {
  // A device that lost power has written no session.
  const sessions: FitSession[] = fit.sessions?.length
    ? fit.sessions
    : [{ sport: fit.sports?.at(0)?.sport }];
  const timerEvents = listTimerEvents(fit);
  const tracks = sessions.map((session) => ({
    ...createTrack('activity'),
    sport: convertSport(session.sport),
    utcOffsetMinutes: getUtcOffsetMinutes(fit),
    timerEvents: timerEvents.length > 0 ? timerEvents : null,
  }));
  const laterStartTimesMs = sessions.slice(1).map((session) => Number(session.start_time));
  for (const point of points) {
    const index = findLowerBound(laterStartTimesMs, (point.t ?? 0) + 1);
    tracks[index].points.push(point);
  }
  return tracks;
}

function listTracks(fit: ParsedFit): Track[] {
  const points = (fit.records ?? []).map(convertRecord);
  if (points.length === 0) return [];
  if (fit.file_ids?.at(0)?.type !== 'course') return splitSessions(fit, points);
  return [{ ...createTrack('course'), name: fit.course?.name ?? '', points }];
}

function joinChunks(chunks: readonly Uint8Array[]): ArrayBuffer {
  const sizeBytes = chunks.reduce((total, chunk) => total + chunk.length, 0);
  if (sizeBytes > MAX_FIT_BYTES) throw new FileError('tooLarge');
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

/** Parses one FIT file, or several that are concatenated. chunks must start with a FIT header. */
export async function parseFit(chunks: readonly Uint8Array[]): Promise<Track[]> {
  const buffer = joinChunks(chunks);
  const header = new DataView(buffer);
  const declaredBytes = header.getUint8(0) + header.getUint32(DATA_LENGTH_OFFSET, true);
  if (buffer.byteLength < declaredBytes) throw new FileError('truncated');
  const fits = await withErrorCode('damaged', () => new FitParser().parseFilesAsync(buffer));
  const pointCount = fits.reduce((total, fit) => total + (fit.records?.length ?? 0), 0);
  if (pointCount > MAX_POINT_COUNT) throw new FileError('tooManyPoints');
  return fits.flatMap(listTracks);
}
