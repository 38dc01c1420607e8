import { z } from 'zod';
import type { FoundRoute, HiddenSuggestion, RunAnalysis } from '../types/runAnalysis';
import { idSchema, routeRecordSchema, runSummarySchema } from './schemas';

const outlineSchema = runSummarySchema.shape.outline;

export const runAnalysisSchema = z.object({
  id: idSchema,
  recordingKey: z.string(),
  effortsMs: z.array(z.number()),
  foundRouteId: idSchema.nullable(),
  attempts: z.record(
    idSchema,
    z.object({ raceMs: z.number(), courseProgress: z.number() }).nullable(),
  ),
}) satisfies z.ZodType<RunAnalysis>;

export const foundRouteSchema = routeRecordSchema
  .pick({ id: true, points: true, lengthM: true })
  .extend({
    source: z.object({ runId: idSchema, recordingKey: z.string(), outline: outlineSchema }),
    runIds: z.array(idSchema),
    coveringRunIds: z.array(idSchema),
  }) satisfies z.ZodType<FoundRoute>;

export const hiddenSuggestionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('attemptOffer'), id: z.string() }),
  z.object({ kind: z.literal('foundRoute'), id: idSchema, outline: outlineSchema }),
]) satisfies z.ZodType<HiddenSuggestion>;
