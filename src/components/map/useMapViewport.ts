import { useMemo } from 'react';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import type { Coordinate, Trail } from '../../types/geo';
import { findCorners, type Viewport } from '../../utils/pixelTrail';
import { fitMapViewport, type MapVariant } from './trailMetrics';

/** About 100 m of latitude on each side of the runner fit inside the map's margin. */
const FOLLOW_RADIUS_DEG = 0.0009;
/** The camera moves in steps of about 20 m, because each move rasterizes the lines again. */
const FOLLOW_STEP_DEG = 0.0002;

interface MapContent {
  trail: Trail;
  course: Trail;
  runner: Coordinate | null | undefined;
  isFollowingRunner: boolean;
}

function findFollowCorners(runner: Coordinate): Coordinate[] {
  const lat = Math.round(runner.lat / FOLLOW_STEP_DEG) * FOLLOW_STEP_DEG;
  const lon = Math.round(runner.lon / FOLLOW_STEP_DEG) * FOLLOW_STEP_DEG;
  return [
    { lat: lat - FOLLOW_RADIUS_DEG, lon },
    { lat: lat + FOLLOW_RADIUS_DEG, lon },
  ];
}

/**
 * Shows all lines, or the ground around the runner when there are none or isFollowingRunner.
 * The result keeps its identity while it covers the same ground.
 */
export function useMapViewport(
  { trail, course, runner, isFollowingRunner }: MapContent,
  size: LayoutSize | null,
  variant: MapVariant,
): Viewport | null {
  const courseCorners = useMemo(() => findCorners(course), [course]);
  const lineCorners = useMemo(() => findCorners([courseCorners, ...trail]), [courseCorners, trail]);
  const isRunnerCentered = runner && (isFollowingRunner || lineCorners.length === 0);
  const corners = isRunnerCentered ? findFollowCorners(runner) : lineCorners;
  const [south, west, north, east] = corners.flatMap(({ lat, lon }) => [lat, lon]);

  return useMemo(() => {
    if (!size || south === undefined) return null;
    const diagonal = [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
    return fitMapViewport([diagonal], size, variant);
  }, [south, west, north, east, size, variant]);
}
