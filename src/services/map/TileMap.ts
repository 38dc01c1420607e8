import type { ReactElement } from 'react';
import type { Coordinate, Trail } from '../../types/geo';

export interface MapRegion {
  center: Coordinate;
  latSpanDeg: number;
  lonSpanDeg: number;
}

/** Each arrow shows the direction of the course at one point. */
export const ARROW_IDS = ['arrow1', 'arrow2', 'arrow3', 'arrow4'] as const;
/** In drawing order, the topmost last. */
export const MARKER_IDS = [...ARROW_IDS, 'finish', 'start', 'ghost', 'runner'] as const;

export interface MapMarker {
  id: (typeof MARKER_IDS)[number];
  coordinate: Coordinate;
  /** Drawn again when its identity changes. */
  sprite: ReactElement;
  /** The point of sprite that lies on coordinate, as fractions of its width and height. */
  anchor: { x: number; y: number };
}

/** A street map that fills its parent. */
export interface TileMapProps {
  region: MapRegion;
  /** Drawn as a solid line. */
  trail: Trail;
  /** Drawn as a hollow line below trail. */
  course: Trail;
  markers: readonly MapMarker[];
  /** Only an `interactive` map takes touches. A `thumbnail` may be drawn as a still image. */
  mode: 'interactive' | 'fixed' | 'thumbnail';
  /** Called, possibly repeatedly, once the map can be shown. Without tiles it may never be called. */
  onLoad: () => void;
}
