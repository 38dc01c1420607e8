import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ParsedFit } from 'fit-file-parser';
import { findLowerBound } from '../../engine/interpolation';
import { FileError } from '../FileError';
import { MAX_FIT_BYTES, MAX_POINT_COUNT, MAX_TRACK_COUNT } from '../limits';
import {
  type ActivityTotals,
  createTrack,
  createTrackPoint,
  type TimerEvent,
  type Track,
  type TrackPoint,
} from '../Track';
import { type DecodedFit, decodeFitFiles } from './decodeFit';
import { classifyListedSport, type Sport } from './sports';

const GENERIC_SPORTS = ['generic', 'multisport', 'all'];
const INDOOR_SUB_SPORTS = ['indoor_running', 'indoor_walking', 'virtual_activity'];

type FitRecord = NonNullable<ParsedFit['records']>[number];
type FitSession = NonNullable<ParsedFit['sessions']>[number];

function convertRecord(record: FitRecord): TrackPoint {
  const fields = {
    lat: record.position_lat,
    lon: record.position_long,
    altM: record.enhanced_altitude ?? record.altitude,
    t: Number(record.timestamp),
    distanceM: record.distance,
    hr: record.heart_rate,
    cadence: record.cadence && record.cadence + (record.fractional_cadence ?? 0),
  };
  return createTrackPoint(fields, 0);
}

function convertSport({ sport, sub_sport: subSport }: FitSession): Sport {
  // Some devices file a treadmill run under fitness_equipment.
  if (subSport === 'treadmill') return 'treadmill';
  if (typeof sport !== 'string') return 'unknown';
  const mainSport = classifyListedSport(sport, GENERIC_SPORTS);
  return mainSport === 'foot' && INDOOR_SUB_SPORTS.includes(String(subSport))
    ? 'treadmill'
    : mainSport;
}

function getTotals(session: FitSession): ActivityTotals {
  return {
    startMs: Number(session.start_time),
    durationMs: Math.round(Number(session.total_timer_time) * millisecondsInSecond),
    distanceM: Number(session.total_distance),
  };
}

function listTimerEvents({ events = [] }: Partial<ParsedFit>): TimerEvent[] {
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
function splitSessions(
  { messages, isPartial }: DecodedFit,
  points: readonly TrackPoint[],
): Track[] {
  const writtenSessions = messages.sessions ?? [];
  // A device that lost power has written no session.
  const hasSession = writtenSessions.length > 0;
  const sessions: FitSession[] = hasSession ? writtenSessions : [{ ...messages.sports?.at(0) }];
  const timerEvents = listTimerEvents(messages);
  const tracks = sessions.map((session) => ({
    ...createTrack('activity'),
    sport: convertSport(session),
    utcOffsetMinutes: getUtcOffsetMinutes(messages),
    timerEvents: timerEvents.length > 0 ? timerEvents : null,
    totals: isPartial ? null : getTotals(session),
    isPartial: isPartial || !hasSession,
  }));
  const laterStartTimesMs = sessions.slice(1).map((session) => Number(session.start_time));
  for (const point of points) {
    const index = findLowerBound(laterStartTimesMs, (point.t ?? 0) + 1);
    tracks[index].points.push(point);
  }
  // Strava's app writes its session twice. Only an activity typed in by hand has no records at all.
  return tracks.filter((track) => track.points.length > 0 || points.length === 0);
}

function listTracks(fit: DecodedFit): Track[] {
  const { records = [], sessions = [], file_ids: fileIds, course } = fit.messages;
  const points = records.map(convertRecord);
  if (points.length === 0 && sessions.length === 0) return [];
  if (fileIds?.at(0)?.type !== 'course') return splitSessions(fit, points);
  return [{ ...createTrack('course'), name: course?.name ?? '', points, isPartial: fit.isPartial }];
}

function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const sizeBytes = chunks.reduce((total, chunk) => total + chunk.length, 0);
  if (sizeBytes > MAX_FIT_BYTES) throw new FileError('tooLarge');
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Parses one FIT file, or several that are concatenated. chunks must start with a FIT header. */
export async function parseFit(chunks: readonly Uint8Array[]): Promise<Track[]> {
  const fits = await decodeFitFiles(joinChunks(chunks));
  const tracks = fits.flatMap(listTracks);
  if (tracks.length === 0 && fits[0].isPartial) throw new FileError('truncated');
  const pointCount = tracks.reduce((total, { points }) => total + points.length, 0);
  if (pointCount > MAX_POINT_COUNT || tracks.length > MAX_TRACK_COUNT) {
    throw new FileError('tooManyPoints');
  }
  return tracks;
}
