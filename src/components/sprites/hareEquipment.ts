import type { EquipmentId } from '../../types/profile';
import { HARE_GRIDS, type HareFrame } from './hare';
import { applyPatch, type SpriteGrid, type SpritePatch } from './spriteGrid';

type FramePatches = Record<HareFrame, SpritePatch>;

function repeatPatch(patch: SpritePatch): FramePatches {
  return { idle: patch, run1: patch, run2: patch, victory: patch };
}

const EQUIPMENT_PATCHES: Record<EquipmentId, FramePatches> = {
  headband: repeatPatch({ x: 1, y: 5, rows: ['+++#+++++++', '..+'] }),
  sneakers: {
    idle: { x: 6, y: 14, rows: ['++-#++-'] },
    run1: { x: 1, y: 14, rows: ['-++......++++-'] },
    run2: { x: 5, y: 13, rows: ['++', '..++++-'] },
    victory: { x: 4, y: 14, rows: ['-++...++-'] },
  },
  shades: repeatPatch({ x: 5, y: 6, rows: ['#########', '...#-###', '....###'] }),
  cape: repeatPatch({ x: 0, y: 9, rows: ['#####', '#++++#', '.#+++#', '..###'] }),
  crown: repeatPatch({ x: 7, y: 1, rows: ['#.#.#.#', '#######', '#-o-o-#', '#######'] }),
};

const gridCache = new Map<string, SpriteGrid>();

/** Returns frame with equipmentId drawn on it. Equal arguments return the same instance. */
export function getHareGrid(frame: HareFrame, equipmentId: EquipmentId | null): SpriteGrid {
  if (equipmentId === null) return HARE_GRIDS[frame];
  const key = `${frame}:${equipmentId}`;
  const grid =
    gridCache.get(key) ?? applyPatch(HARE_GRIDS[frame], EQUIPMENT_PATCHES[equipmentId][frame]);
  gridCache.set(key, grid);
  return grid;
}
