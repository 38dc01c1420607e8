import type { EquipmentItem } from '../../types/profile';

const SECOND_LEVEL_THRESHOLD_M = 5000;

export const EQUIPMENT_ITEMS: readonly EquipmentItem[] = [
  { id: 'headband', unlockLevel: 2 },
  { id: 'sneakers', unlockLevel: 3 },
  { id: 'shades', unlockLevel: 5 },
  { id: 'cape', unlockLevel: 8 },
  { id: 'crown', unlockLevel: 12 },
];

export function computeLevel(lifetimeM: number): number {
  return Math.floor(Math.sqrt(lifetimeM / SECOND_LEVEL_THRESHOLD_M)) + 1;
}

/** Returns the lifetime distance at which level starts. */
export function computeLevelThresholdM(level: number): number {
  return (level - 1) ** 2 * SECOND_LEVEL_THRESHOLD_M;
}
