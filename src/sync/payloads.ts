import { z } from 'zod';
import { sampleChunkSchema } from '../storage/sampleChunks';
import { idSchema, timestampSchema } from '../storage/schemas';

// These list their own fields and enum values, so that a change to a stored type cannot reach a
// watch that does not know it. Only the sample format is shared, because both engines produce it.

const nullableNumberSchema = z.number().nullable();
const coordinateSchema = z.object({ lat: z.number(), lon: z.number() });
const deviceSchema = z.enum(['phone', 'watch']);
const ghostKindSchema = z.enum(['best', 'last', 'target']);

const ghostReferenceSchema = z.object({
  kind: ghostKindSchema,
  runId: idSchema.nullable(),
  raceMs: z.number(),
});

export const ghostPayloadSchema = ghostReferenceSchema.extend({
  timeline: z.object({ progressM: z.array(z.number()), timeMs: z.array(z.number()) }),
});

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
});

const metricsSchema = z.object({
  status: z.enum(['recording', 'paused', 'autoPaused', 'finishing']),
  movingMs: z.number(),
  distanceM: z.number(),
  currentPaceSPerKm: nullableNumberSchema,
  averagePaceSPerKm: nullableNumberSchema,
  gpsState: z.enum(['searching', 'weak', 'good', 'lost']),
  position: coordinateSchema.nullable(),
  race: raceMetricsSchema.nullable(),
});

export const profilePayloadSchema = z.object({
  units: z.enum(['km', 'mi']),
  autoPause: z.boolean(),
  equippedItemId: z.enum(['headband', 'sneakers', 'shades', 'cape', 'crown']).nullable(),
  dataDeletedAt: timestampSchema.nullable(),
  syncedSince: timestampSchema,
});

export const routePayloadSchema = z.object({
  route: z.object({
    id: idSchema,
    name: z.string(),
    points: z.array(coordinateSchema).min(2),
    lengthM: z.number().positive(),
  }),
  ghost: ghostPayloadSchema.nullable(),
});

export const recentRunPayloadSchema = z.object({
  mode: z.enum(['free', 'ghost', 'build']),
  routeId: idSchema.nullable(),
  startedAt: timestampSchema,
  utcOffsetMinutes: z.number(),
  movingMs: z.number(),
  distanceM: z.number().nonnegative(),
  raceMs: nullableNumberSchema,
  result: z.enum(['newBest', 'slower', 'incomplete']).nullable(),
  previousBestMs: nullableNumberSchema,
});

export const recordedRunPayloadSchema = z.object({
  summary: recentRunPayloadSchema.extend({
    endedAt: timestampSchema,
    elevGainM: z.number(),
    avgHr: nullableNumberSchema,
    maxHr: nullableNumberSchema,
    avgCadence: nullableNumberSchema,
    courseProgress: nullableNumberSchema,
    incompleteReason: z.enum(['notStarted', 'notFinished', 'skipped']).nullable(),
    ghostKind: ghostKindSchema.nullable(),
    ghostRunId: idSchema.nullable(),
    ghostMs: nullableNumberSchema,
    originDevice: deviceSchema,
  }),
  chunks: z.array(sampleChunkSchema),
  /** The first release omits this, and its totals include rides. */
  areRidesKept: z.boolean().default(true),
  dataDeletedAt: timestampSchema.nullable(),
});

export const liveStartPayloadSchema = z.object({
  autoPause: z.boolean(),
  race: raceSchema.extend({ ghost: ghostPayloadSchema.nullable() }).nullable(),
});

export const liveCommandPayloadSchema = z.object({
  command: z.enum(['pause', 'resume', 'finish']),
});

export const liveTickPayloadSchema = z.object({
  originDevice: deviceSchema,
  race: raceSchema.nullable(),
  metrics: metricsSchema,
  sensors: z.object({ hr: nullableNumberSchema, cadence: nullableNumberSchema }),
  lastCommand: liveCommandPayloadSchema.extend({ updatedAt: timestampSchema }).nullable(),
});

const statSchema = z.object({ label: z.string(), value: z.string() });

export const liveRacePayloadSchema = z.object({
  title: z.string(),
  headline: statSchema,
  isBehind: z.boolean(),
  courseProgress: nullableNumberSchema,
  ghostProgress: nullableNumberSchema,
  detailRows: z.array(z.array(statSchema)),
});

export const liveEndPayloadSchema = z.object({
  outcome: z.enum(['saved', 'discarded']),
  movingMs: z.number(),
});
