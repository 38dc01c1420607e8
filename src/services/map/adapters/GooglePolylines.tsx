import { memo, type ReactElement } from 'react';
import { Polyline, type MapPolylineProps } from 'react-native-maps';
import type { Trail } from '../../../types/geo';
import { toLatLng } from './latLng';

/** The native side rebuilds a whole polyline at each change. Segment ends are kept in addition. */
const MAX_POINT_COUNT = 1000;

interface GooglePolylinesProps {
  trail: Trail;
  /** Each segment of trail is drawn once per stroke. */
  strokes: readonly Pick<MapPolylineProps, 'strokeColor' | 'strokeWidth' | 'zIndex'>[];
}

/** Memoized, so a marker move sends no points to the native side. */
export default memo(function GooglePolylines({
  trail,
  strokes,
}: GooglePolylinesProps): ReactElement[] {
  const segments = trail.filter((segment) => segment.length > 1);
  const pointCount = segments.reduce((sum, segment) => sum + segment.length, 0);
  const stride = Math.ceil(pointCount / MAX_POINT_COUNT);

  return segments.flatMap((segment, segmentIndex) => {
    const coordinates = segment
      .filter((_, index) => index % stride === 0 || index === segment.length - 1)
      .map(toLatLng);
    return strokes.map((stroke) => (
      <Polyline key={`${segmentIndex}:${stroke.zIndex}`} coordinates={coordinates} {...stroke} />
    ));
  });
});
