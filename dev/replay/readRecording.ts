import { readFileSync } from 'node:fs';
import { z } from 'zod';

import type { RunEvent } from '../../src/engine/replayEvents';
import { RUN_COMMANDS } from '../../src/types/liveRun';

export type RecordingEvent = RunEvent | { t: number; command: 'start' };

/** JSON writes NaN as null. The engine rejects such a fix, so the recording is still valid. */
const measurementSchema = z
  .number()
  .nullable()
  .transform((value) => value ?? NaN);

const recordingSchema = z
  .array(
    z.union([
      z.object({ t: z.number(), command: z.literal('start') }),
      z.object({ t: z.number(), command: z.enum(RUN_COMMANDS) }),
      z.object({
        t: measurementSchema,
        lat: measurementSchema,
        lon: measurementSchema,
        altM: z.number().nullable().default(null),
        accuracyM: measurementSchema,
        cadence: z.number().nullable().optional(),
        receivedAtMs: z.number().optional(),
      }),
    ]),
  )
  .min(1);

export function readRecording(path: string): RecordingEvent[] {
  const result = recordingSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!result.success) {
    throw new Error(`${path} is not a recording:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
