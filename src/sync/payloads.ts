import { z } from 'zod';
import { sampleChunkSchema } from '../storage/sampleChunks';
import {
  ghostReferenceSchema,
  idSchema,
  profileSchema,
  routeRecordSchema,
  runSummarySchema,
  timestampSchema,
} from '../storage/schemas';
import { RUN_COMMANDS, RUN_STATUSES, type RunMetrics } from '../types/liveRun';
import type { Ghost, RaceMetrics } from '../types/race';
import { DEVICES } from '../types/run';

const nullableNumberSchema = z.number().nullable();
const positionSchema = z.object({ lat: z.number(), lon: z.number() }).nullable();

const ghostSchema = ghostReferenceSchema.extend({
  timeline: z.object({ progressM: z.array(z.number()), timeMs: z.array(z.number()) }),
}) satisfies z.ZodType<Ghost>;

const raceSchema = z.object({
  routeId: idSchema,
  ghost: ghostReferenceSchema.nullable(),
  bestMs: nullableNumberSchema,
});

const raceMetricsSchema = z.object({
  phase: z.enum(['toStart', 'racing', 'complete', 'incomplete']),
  distanceToStartM: nullableNumberSchema,
  progressM: z.number(),
  courseProgress: z.number(),
  remainingM: z.number(),
  isOffCourse: z.boolean(),
  raceMs: z.number(),
  isRaceTimeFinal: z.boolean(),
  gapMs: nullableNumberSchema,
  projectedRaceMs: nullableNumberSchema,
  ghostProgress: nullableNumberSchema,
}) satisfies z.ZodType<Omit<RaceMetrics, 'pathGhost'>>;

const metricsSchema = z.object({
  status: z.enum(RUN_STATUSES),
  movingMs: z.number(),
  distanceM: z.number(),
  currentPaceSPerKm: nullableNumberSchema,
  averagePaceSPerKm: nullableNumberSchema,
  gpsState: z.enum(['searching', 'weak', 'good', 'lost']),
  position: positionSchema,
  race: raceMetricsSchema.nullable(),
}) satisfies z.ZodType<Omit<RunMetrics, 'trail' | 'race'>>;

export const profilePayloadSchema = profileSchema
  .pick({ units: true, autoPause: true, equippedItemId: true, dataDeletedAt: true })
  .extend({ syncedSince: timestampSchema });

export const routePayloadSchema = z.object({
  route: routeRecordSchema,
  ghost: ghostSchema.nullable(),
});

export const recentRunPayloadSchema = runSummarySchema.pick({
  mode: true,
  routeId: true,
  startedAt: true,
  utcOffsetMinutes: true,
  movingMs: true,
  distanceM: true,
  raceMs: true,
  result: true,
  previousBestMs: true,
});

export const recordedRunPayloadSchema = z.object({
  summary: runSummarySchema.omit({
    id: true,
    name: true,
    outline: true,
    trim: true,
    areRidesKept: true,
    isIndoor: true,
    isCounted: true,
    original: true,
    unlinkedRace: true,
    distanceRace: true,
    anyPathRace: true,
    commands: true,
    altitudeDatum: true,
    healthStatus: true,
    healthFailureReason: true,
    sampleSource: true,
    updatedAt: true,
  }),
  chunks: z.array(sampleChunkSchema),
  dataDeletedAt: timestampSchema.nullable(),
});

export const liveStartPayloadSchema = z.object({
  autoPause: z.boolean(),
  race: raceSchema.extend({ ghost: ghostSchema.nullable() }).nullable(),
});

export const liveCommandPayloadSchema = z.object({ command: z.enum(RUN_COMMANDS) });

export const liveTickPayloadSchema = z.object({
  originDevice: z.enum(DEVICES),
  race: raceSchema.nullable(),
  metrics: metricsSchema,
  sensors: z.object({ hr: nullableNumberSchema, cadence: nullableNumberSchema }),
  lastCommand: liveCommandPayloadSchema.extend({ updatedAt: timestampSchema }).nullable(),
});

export const liveEndPayloadSchema = z.object({
  outcome: z.enum(['saved', 'discarded']),
  movingMs: z.number(),
});
