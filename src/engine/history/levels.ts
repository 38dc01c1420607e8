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
function computeLevelThresholdM(level: number): number {
  return (level - 1) ** 2 * SECOND_LEVEL_THRESHOLD_M;
}

interface LevelProgress {
  level: number;
  nextThresholdM: number;
  /** From 0 at the start of level to 1 at nextThresholdM. */
  fraction: number;
}

export function computeLevelProgress(lifetimeM: number): LevelProgress {
  const level = computeLevel(lifetimeM);
  const thresholdM = computeLevelThresholdM(level);
  const nextThresholdM = computeLevelThresholdM(level + 1);
  return {
    level,
    nextThresholdM,
    fraction: (lifetimeM - thresholdM) / (nextThresholdM - thresholdM),
  };
}

/** Returns the items that unlock above previousLevel, up to and including level. */
export function listUnlockedItems(previousLevel: number, level: number): EquipmentItem[] {
  return EQUIPMENT_ITEMS.filter(
    ({ unlockLevel }) => unlockLevel > previousLevel && unlockLevel <= level,
  );
}
