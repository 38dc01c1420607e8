import type { Sample } from '../../types/sample';
import { shiftTotals } from '../samples/shiftTotals';
import { FixFilter } from './FixFilter';
import { Recording } from './Recording';
import { createRunFix, type RunFix } from './RunFix';

/** Records the withheld fixes after lastSample as a run of their own that ends now. */
export function createProvisionalSamples(
  lastSample: Sample,
  withheldFixes: readonly RunFix[],
  autoPause: boolean,
): Sample[] {
  const startedAt = new Date(lastSample.t).toISOString();
  const recording = new Recording({ startedAt, autoPause, mode: 'free' }, []);
  const firstFix = createRunFix(lastSample, lastSample);
  const filter = new FixFilter(firstFix, recording);
  recording.addFix(firstFix);
  for (const fix of withheldFixes) filter.addFix({ ...fix });
  filter.flushFixes();
  recording.flushFixes();
  return recording.samples.slice(1).map((sample) => shiftTotals(sample, lastSample));
}
