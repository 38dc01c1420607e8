import { SAMPLE_SCALES, type Sample } from '../../types/sample';
import { roundToScale } from '../recording/rounding';

export type SampleTotals = Pick<Sample, 'distM' | 'movingMs' | 'segmentIndex' | 'pausedDistM'>;

/** Returns a copy of `sample` with `offsets` added to its totals, at the stored precision. */
export function shiftTotals(sample: Sample, offsets: Partial<SampleTotals>): Sample {
  const { distM = 0, movingMs = 0, segmentIndex = 0, pausedDistM = 0 } = offsets;
  return {
    ...sample,
    distM: roundToScale(sample.distM + distM, SAMPLE_SCALES.distM),
    movingMs: sample.movingMs + movingMs,
    segmentIndex: sample.segmentIndex + segmentIndex,
    pausedDistM: roundToScale(sample.pausedDistM + pausedDistM, SAMPLE_SCALES.pausedDistM),
  };
}
