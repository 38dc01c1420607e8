import type { ReactElement } from 'react';
import type { Coordinate, Trail } from '../../types/geo';

export interface MapRegion {
  center: Coordinate;
  latSpanDeg: number;
  lonSpanDeg: number;
}

export interface MapMarker {
  id: 'start' | 'finish' | 'ghost' | 'runner';
  coordinate: Coordinate;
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
  /** In drawing order, the topmost last. */
  markers: readonly MapMarker[];
  /** Only an `interactive` map takes touches. A `thumbnail` may be drawn as a still image. */
  mode: 'interactive' | 'fixed' | 'thumbnail';
  /** Called, possibly repeatedly, once the map can be shown. Without tiles it may never be called. */
  onLoad: () => void;
}
