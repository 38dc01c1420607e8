import { z } from 'zod';
import type { GeoPoint } from '../types/geo';
import { EQUIPMENT_IDS, LIVE_STYLES, type Profile, UNITS } from '../types/profile';
import { GHOST_KINDS, type GhostReference, INCOMPLETE_REASONS, RACE_RESULTS } from '../types/race';
import type { RouteRecord } from '../types/route';
import {
  DEVICES,
  HEALTH_FAILURE_REASONS,
  HEALTH_STATUSES,
  RUN_MODES,
  type RunSummary,
  SAMPLE_SOURCES,
} from '../types/run';
import type { Tombstone } from '../types/tombstone';
import { isValidName, MAX_NAME_LENGTH } from '../utils/names';

/** An id is part of storage keys and file names, so it cannot contain a separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const timestampSchema = z.iso.datetime({ precision: 3 });

const nameSchema = z
  .string()
  .refine(isValidName, `name must have 1 to ${MAX_NAME_LENGTH} characters`);

export const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.literal(true),
}) satisfies z.ZodType<Tombstone>;

export const runSummarySchema = z.object({
  id: idSchema,
  mode: z.enum(RUN_MODES),
  name: nameSchema.nullable(),
  routeId: idSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  utcOffsetMinutes: z.number(),
  movingMs: z.number(),
  distanceM: z.number().nonnegative(),
  elevGainM: z.number(),
  avgHr: z.number().nullable(),
  maxHr: z.number().nullable(),
  avgCadence: z.number().nullable(),
  outline: z.object({ polylines: z.array(z.string()), toleranceM: z.number() }),
  courseProgress: z.number().nullable(),
  raceMs: z.number().nullable(),
  result: z.enum(RACE_RESULTS).nullable(),
  incompleteReason: z.enum(INCOMPLETE_REASONS).nullable(),
  previousBestMs: z.number().nullable(),
  ghostKind: z.enum(GHOST_KINDS).nullable(),
  ghostRunId: idSchema.nullable(),
  ghostMs: z.number().nullable(),
  healthStatus: z.enum(HEALTH_STATUSES),
  healthFailureReason: z.enum(HEALTH_FAILURE_REASONS).nullable(),
  originDevice: z.enum(DEVICES),
  sampleSource: z.enum(SAMPLE_SOURCES),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<RunSummary>;

export const ghostReferenceSchema = z.object({
  kind: z.enum(GHOST_KINDS),
  runId: idSchema.nullable(),
  raceMs: z.number(),
}) satisfies z.ZodType<GhostReference>;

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
  liveStyle: z.enum(LIVE_STYLES),
  voiceCues: z.boolean(),
  haptics: z.boolean(),
  healthExport: z.boolean(),
  heartRateDevice: z.object({ id: z.string(), name: z.string().nullable() }).nullable(),
  equippedItemId: z.enum(EQUIPMENT_IDS).nullable(),
  highestLevel: z.int().positive(),
  dataDeletedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<Profile>;
