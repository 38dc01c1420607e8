export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const LIVE_STYLES = ['pace', 'distance', 'trail', 'strip'] as const;
type LiveStyle = (typeof LIVE_STYLES)[number];

export const EQUIPMENT_IDS = ['headband', 'sneakers', 'shades', 'cape', 'crown'] as const;
export type EquipmentId = (typeof EQUIPMENT_IDS)[number];

export interface EquipmentItem {
  id: EquipmentId;
  unlockLevel: number;
}

export interface BluetoothDevice {
  id: string;
  name: string | null;
}

/** The runner's settings and unlocks. Lifetime distance and level derive from the runs. */
export interface Profile {
  units: Units;
  autoPause: boolean;
  mapTiles: boolean;
  liveStyle: LiveStyle;
  voiceCues: boolean;
  haptics: boolean;
  healthExport: boolean;
  heartRateDevice: BluetoothDevice | null;
  equippedItemId: EquipmentId | null;
  /** Keeps items unlocked after runs are deleted. */
  highestLevel: number;
  /** The last DELETE ALL DATA. It also applies to watch runs that the phone had not received. */
  dataDeletedAt: string | null;
  updatedAt: string;
}
