import { z } from 'zod';
import type { AnyPathResult } from '../types/anyPath';
import type { GeoPoint } from '../types/geo';
import { RUN_COMMANDS } from '../types/liveRun';
import {
  CUE_INTERVALS,
  EQUIPMENT_IDS,
  LIVE_STYLES,
  type Profile,
  RACE_VIEWS,
  UNITS,
} from '../types/profile';
import {
  GHOST_KINDS,
  type GhostReference,
  INCOMPLETE_REASONS,
  RACE_RESULTS,
  type RaceReference,
} from '../types/race';
import type { RouteRecord } from '../types/route';
import {
  ALTITUDE_DATUMS,
  DEVICES,
  HEALTH_FAILURE_REASONS,
  HEALTH_STATUSES,
  RUN_MODES,
  type RunSummary,
  SAMPLE_SOURCES,
} from '../types/run';
import type { Tombstone } from '../types/tombstone';
import { hasValidNameLength, MAX_NAME_LENGTH } from '../utils/names';

/** An id is part of storage keys and file names, so it cannot contain a separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const timestampSchema = z.iso.datetime({ precision: 3 });

const nameSchema = z
  .string()
  .refine(hasValidNameLength, `name must have 1 to ${MAX_NAME_LENGTH} characters`);

export const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.literal(true),
}) satisfies z.ZodType<Tombstone>;

export const ghostReferenceSchema = z.object({
  kind: z.enum(GHOST_KINDS),
  runId: idSchema.nullable(),
  raceMs: z.number(),
}) satisfies z.ZodType<GhostReference>;

const anyPathResultSchema = z.object({
  gapMs: z.number().nullable(),
  racedM: z.number(),
  gapLog: z.object({ startMs: z.number(), endMs: z.number(), polyline: z.string() }),
}) satisfies z.ZodType<AnyPathResult>;

export const raceReferenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('route'), routeId: idSchema, ghost: ghostReferenceSchema.nullable() }),
  z.object({ kind: z.literal('distance'), distanceM: z.number(), ghost: ghostReferenceSchema }),
  z.object({
    kind: z.literal('anyPath'),
    checkpoint: anyPathResultSchema.extend({ timeMs: z.number() }).nullable(),
  }),
]) satisfies z.ZodType<RaceReference>;

export const commandsSchema = z
  .array(z.object({ t: z.number(), command: z.enum(RUN_COMMANDS) }))
  .readonly();

const timeRangeSchema = z.object({ startMs: z.number(), endMs: z.number() });

const routeRaceFieldsSchema = z.object({
  attemptRange: timeRangeSchema.nullable(),
  courseProgress: z.number().nullable(),
  raceMs: z.number().nullable(),
  result: z.enum(RACE_RESULTS).nullable(),
  incompleteReason: z.enum(INCOMPLETE_REASONS).nullable(),
  previousBestMs: z.number().nullable(),
  ghostKind: z.enum(GHOST_KINDS).nullable(),
  ghostRunId: idSchema.nullable(),
  ghostMs: z.number().nullable(),
});

const runFiguresSchema = routeRaceFieldsSchema.extend({
  trim: timeRangeSchema.nullable(),
  areRidesKept: z.boolean(),
  movingMs: z.number(),
  distanceM: z.number().nonnegative(),
  elevGainM: z.number(),
  avgHr: z.number().nullable(),
  maxHr: z.number().nullable(),
  avgCadence: z.number().nullable(),
  outline: z.object({ polylines: z.array(z.string()), toleranceM: z.number() }),
  routeId: idSchema.nullable(),
  distanceRace: z
    .object({ distanceM: z.number(), raceMs: z.number().nullable(), ghost: ghostReferenceSchema })
    .nullable(),
  anyPathRace: anyPathResultSchema.nullable(),
});

export const runSummarySchema = runFiguresSchema.extend({
  id: idSchema,
  mode: z.enum(RUN_MODES),
  name: nameSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  utcOffsetMinutes: z.number(),
  isIndoor: z.boolean(),
  isCounted: z.boolean(),
  original: runFiguresSchema.nullable(),
  unlinkedRace: routeRaceFieldsSchema.nullable(),
  commands: commandsSchema,
  altitudeDatum: z.enum(ALTITUDE_DATUMS),
  healthStatus: z.enum(HEALTH_STATUSES),
  healthFailureReason: z.enum(HEALTH_FAILURE_REASONS).nullable(),
  originDevice: z.enum(DEVICES),
  sampleSource: z.enum(SAMPLE_SOURCES),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<RunSummary>;

const geoPointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  altM: z.number().nullable(),
  t: z.number(),
  accuracyM: z.number(),
}) satisfies z.ZodType<GeoPoint>;

export const routeRecordSchema = z.object({
  id: idSchema,
  name: nameSchema,
  points: z.array(geoPointSchema).min(2),
  lengthM: z.number().positive(),
  createdAt: timestampSchema,
  sourceRunId: idSchema.nullable(),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<RouteRecord>;

export const profileSchema = z.object({
  units: z.enum(UNITS),
  autoPause: z.boolean(),
  mapTiles: z.boolean(),
  raceView: z.enum(RACE_VIEWS),
  mapFollowsRunner: z.boolean(),
  liveStyle: z.enum(LIVE_STYLES),
  voiceCues: z.boolean(),
  cueInterval: z.enum(CUE_INTERVALS),
  haptics: z.boolean(),
  recordOnWatch: z.boolean(),
  equippedItemId: z.enum(EQUIPMENT_IDS).nullable(),
  healthExport: z.boolean(),
  heartRateDevice: z.object({ id: z.string(), name: z.string().nullable() }).nullable(),
  highestLevel: z.int().positive(),
  dataDeletedAt: timestampSchema.nullable(),
  changedAt: z.record(z.string(), timestampSchema.optional()),
}) satisfies z.ZodType<Profile>;
