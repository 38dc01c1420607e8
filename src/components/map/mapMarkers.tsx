import type { MapMarker } from '../../services/map/TileMap';
import type { Coordinate } from '../../types/geo';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import { FINISH_GRID, START_GRID } from '../../sprites/mapMarks';
import Sprite from '../sprites/Sprite';

const PIXEL_SIZE = 2;
const CENTER = { x: 0.5, y: 0.5 };

/** In drawing order. The ghost is offset, so that it stays visible in a close race. */
const MARKER_TEMPLATES: readonly Omit<MapMarker, 'coordinate'>[] = [
  {
    id: 'finish',
    sprite: <Sprite grid={FINISH_GRID} size={FINISH_GRID.length * PIXEL_SIZE} />,
    anchor: { x: 0, y: 1 },
  },
  {
    id: 'start',
    sprite: <Sprite grid={START_GRID} size={START_GRID.length * PIXEL_SIZE} />,
    anchor: CENTER,
  },
  { id: 'ghost', sprite: <GhostSprite size="sm" />, anchor: { x: 0.75, y: 0.5 } },
  { id: 'runner', sprite: <HareSprite size="sm" />, anchor: CENTER },
];

export function createMarkers(
  coordinates: Record<MapMarker['id'], Coordinate | null | undefined>,
): MapMarker[] {
  return MARKER_TEMPLATES.flatMap((template) => {
    const coordinate = coordinates[template.id];
    return coordinate ? { ...template, coordinate } : [];
  });
}
