import type { ReactElement } from 'react';
import type { MapMarker } from '../../services/map/TileMap';
import { FINISH_GRID, START_GRID } from '../../sprites/mapMarks';
import type { SpriteGrid } from '../../sprites/spriteGrid';
import type { SpriteSize } from '../../theme/spacing';
import type { Coordinate } from '../../types/geo';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import Sprite from '../sprites/Sprite';
import type { MapVariant } from './trailMetrics';

const PIXEL_SIZE = 2;
export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type MarkerTemplate = Omit<MapMarker, 'coordinate'>;

export function createMarkSprite(grid: SpriteGrid): ReactElement {
  return <Sprite grid={grid} size={grid.length * PIXEL_SIZE} />;
}

/** The ghost is offset, so that it stays visible in a close race. */
function createRacerTemplates(size: SpriteSize): MarkerTemplate[] {
  return [
    { id: 'ghost', sprite: <GhostSprite size={size} />, anchor: { x: 0.75, y: 0.5 } },
    { id: 'runner', sprite: <HareSprite size={size} />, anchor: CENTER_ANCHOR },
  ];
}

const LARGE_TEMPLATES: MarkerTemplate[] = [
  { id: 'finish', sprite: createMarkSprite(FINISH_GRID), anchor: { x: 0, y: 1 } },
  { id: 'start', sprite: createMarkSprite(START_GRID), anchor: CENTER_ANCHOR },
  ...createRacerTemplates('sm'),
];

/** In drawing order. */
const MARKER_TEMPLATES: Record<MapVariant, readonly MarkerTemplate[]> = {
  large: LARGE_TEMPLATES,
  live: LARGE_TEMPLATES,
  thumbnail: [],
  inset: createRacerTemplates('xs'),
};

export function createMarkers(
  variant: MapVariant,
  coordinates: Partial<Record<MapMarker['id'], Coordinate | null>>,
): MapMarker[] {
  return MARKER_TEMPLATES[variant].flatMap((template) => {
    const coordinate = coordinates[template.id];
    return coordinate ? { ...template, coordinate } : [];
  });
}
