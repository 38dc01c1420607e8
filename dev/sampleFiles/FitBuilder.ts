import { secondsInMinute } from 'date-fns/constants';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser';
import type { Sample } from '../../src/types/sample';

/** Numbers and scales from the FIT profile. */
const MESSAGES = { fileId: 0, session: 18, record: 20, event: 21, activity: 34 };
const FILE_TYPES = { activity: 4, course: 6, monitoring: 32 };
const SPORTS = { generic: 0, running: 1, cycling: 2, swimming: 5, soccer: 7 };
const SUB_SPORTS = { generic: 0, treadmill: 1 };
const TIMER_EVENT = 0;
const EVENT_TYPES = { start: 0, stopAll: 4 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const CENTIMETRES_PER_METRE = 100;
const ALTITUDE = { scale: 5, offsetM: 500 };

const ENUM = { size: 1, baseType: FitBaseType.Enum };
const UINT8 = { size: 1, baseType: FitBaseType.Uint8 };
const SINT32 = { size: 4, baseType: FitBaseType.Sint32 };
const UINT32 = { size: 4, baseType: FitBaseType.Uint32 };
const FIELDS = {
  timestamp: { number: 253, ...UINT32 },
  fileType: { number: 0, ...ENUM },
  lat: { number: 0, ...SINT32 },
  lon: { number: 1, ...SINT32 },
  heartRate: { number: 3, ...UINT8 },
  cadence: { number: 4, ...UINT8 },
  distance: { number: 5, ...UINT32 },
  altitude: { number: 78, ...UINT32 },
  event: { number: 0, ...ENUM },
  eventType: { number: 1, ...ENUM },
  startTime: { number: 2, ...UINT32 },
  sport: { number: 5, ...ENUM },
  subSport: { number: 6, ...ENUM },
  totalTimerTime: { number: 8, ...UINT32 },
  totalDistance: { number: 9, ...UINT32 },
  localTimestamp: { number: 5, ...UINT32 },
};

type FieldName = keyof typeof FIELDS;

interface SessionOptions {
  subSport?: keyof typeof SUB_SPORTS;
  /** Without it, the session has no totals. */
  distanceM?: number;
}

function convertToFitTime(timeMs: number): number {
  return FitEncoder.toFitTimestamp(new Date(timeMs));
}

/** Writes the FIT messages that the importer reads. */
export class FitBuilder {
  private readonly encoder = new FitEncoder();

  constructor(fileType: keyof typeof FILE_TYPES = 'activity') {
    this.addMessage('fileId', { fileType: FILE_TYPES[fileType] });
  }

  addRecords(samples: readonly Sample[]): this {
    for (const { t, lat, lon, altM, hr, cadence, distM } of samples) {
      this.addMessage('record', {
        timestamp: convertToFitTime(t),
        lat: lat * SEMICIRCLES_PER_DEGREE,
        lon: lon * SEMICIRCLES_PER_DEGREE,
        altitude: ((altM ?? 0) + ALTITUDE.offsetM) * ALTITUDE.scale,
        distance: distM * CENTIMETRES_PER_METRE,
        heartRate: hr ?? 0,
        cadence: (cadence ?? 0) / 2,
      });
    }
    return this;
  }

  addSession(
    samples: readonly Sample[],
    sport: keyof typeof SPORTS = 'running',
    { subSport = 'generic', distanceM }: SessionOptions = {},
  ): this {
    const totals = distanceM && {
      totalDistance: distanceM * CENTIMETRES_PER_METRE,
      totalTimerTime: samples[samples.length - 1].movingMs,
    };
    return this.addRecords(samples).addMessage('session', {
      startTime: convertToFitTime(samples[0].t),
      sport: SPORTS[sport],
      subSport: SUB_SPORTS[subSport],
      ...(totals || {}),
    });
  }

  addTimerEvent(timeMs: number, type: keyof typeof EVENT_TYPES): this {
    const timestamp = convertToFitTime(timeMs);
    return this.addMessage('event', {
      timestamp,
      event: TIMER_EVENT,
      eventType: EVENT_TYPES[type],
    });
  }

  addActivity(timeMs: number, utcOffsetMinutes: number): this {
    const timestamp = convertToFitTime(timeMs);
    const localTimestamp = timestamp + utcOffsetMinutes * secondsInMinute;
    return this.addMessage('activity', { timestamp, localTimestamp });
  }

  getBytes(): Uint8Array {
    return this.encoder.close();
  }

  private addMessage(
    name: keyof typeof MESSAGES,
    values: Partial<Record<FieldName, number>>,
  ): this {
    const fields = Object.entries(values).map(([fieldName, value]): FitEncoderField => ({
      ...FIELDS[fieldName as FieldName],
      value: Math.round(value),
    }));
    this.encoder.writeMessage(MESSAGES[name], fields);
    return this;
  }
}
