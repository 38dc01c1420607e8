import type { Sample } from '../../types/sample';
import type { TimedPoint } from '../Track';
import { isLocated, listFixes } from './trackFixes';

/**
 * A GPX from Pacegeist has the totals that the engine gave each sample. They are taken as they are,
 * because the auto-pause setting and the rules may have changed since. Returns null for any other
 * file, and for one that was edited.
 */
export function readOwnSamples(points: readonly TimedPoint[]): Sample[] | null {
  if (points.length === 0 || points[0].movingMs === null || !points.every(isLocated)) return null;
  const fixes = listFixes(points);
  const samples: Sample[] = [];
  let previous = { t: 0, distM: 0, movingMs: 0 };
  for (const [index, { t, distanceM: distM, movingMs, segmentIndex }] of points.entries()) {
    if (distM === null || distM < previous.distM || movingMs === null) return null;
    const intervalMs = movingMs - previous.movingMs;
    if (intervalMs < 0 || intervalMs > t - previous.t) return null;
    previous = { t, distM, movingMs };
    samples.push({ ...fixes[index], distM, movingMs, segmentIndex, pausedDistM: 0 });
  }
  return samples;
}
