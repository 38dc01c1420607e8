import type { EquipmentId } from '../types/profile';
import { HARE_GRIDS, type HareFrame } from './hare';
import { applyPatch, type SpriteGrid, type SpritePatch } from './spriteGrid';

type FramePatches = Record<HareFrame, SpritePatch>;

function repeatPatch(patch: SpritePatch): FramePatches {
  return { idle: patch, run1: patch, run2: patch, victory: patch };
}

// prettier-ignore
const EQUIPMENT_PATCHES: Record<EquipmentId, FramePatches> = {
  headband: repeatPatch({ x: 0, y: 4, rows: [
    '++...........',
    '.++.#+++++++#',
    '..+##########',
    '++...........',
  ] }),
  sneakers: {
    idle: { x: 3, y: 13, rows: [
      '.###+++####.',
      '#++o+#+o+++#',
      '#oooo#ooooo#',
    ] },
    run1: { x: 0, y: 11, rows: [
      'o+#............',
      'o++#...........',
      'o+o+.......###.',
      '###.....#+o+++#',
      '........#ooooo#',
    ] },
    run2: { x: 4, y: 14, rows: [
      '#++#+o++#',
      '#oo#oooo#',
    ] },
    victory: { x: 2, y: 13, rows: [
      '.####...####.',
      '#+++o+#+o+++#',
      '#ooooo#ooooo#',
    ] },
  },
  shades: repeatPatch({ x: 3, y: 6, rows: [
    '############',
    '..#o##o#o###',
    '..####o#####',
  ] }),
  cape: repeatPatch({ x: 0, y: 9, rows: [
    '###...',
    '#++##.',
    '#++++#',
    '.#+++#',
    '..###.',
  ] }),
  crown: repeatPatch({ x: 1, y: 0, rows: [
    '_##_________##_',
    '#oo#_#_#_#_#oo#',
    '#o-##o#o#o##-o#',
    '#o-##ooooo##-o#',
    '_#o-#-+-+-#-o#_',
    '__#o#######o#__',
  ] }),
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
