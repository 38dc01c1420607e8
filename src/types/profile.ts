export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const LIVE_STYLES = ['pace', 'distance', 'trail', 'strip'] as const;
type LiveStyle = (typeof LIVE_STYLES)[number];

export const RACE_VIEWS = ['chase', 'map'] as const;
type RaceView = (typeof RACE_VIEWS)[number];

/** A unit is a kilometre or a mile. */
export const CUE_INTERVALS = [
  'halfUnit',
  'oneUnit',
  'twoUnits',
  'oneMinute',
  'twoMinutes',
  'fiveMinutes',
] as const;
export type CueInterval = (typeof CUE_INTERVALS)[number];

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
  /** What fills the top of Live run in a race. */
  raceView: RaceView;
  /** The live map shows the ground around the runner instead of the whole course. */
  mapFollowsRunner: boolean;
  liveStyle: LiveStyle;
  voiceCues: boolean;
  cueInterval: CueInterval;
  haptics: boolean;
  /** START on the phone also starts a workout on the watch. */
  recordOnWatch: boolean;
  equippedItemId: EquipmentId | null;
  healthExport: boolean;
  heartRateDevice: BluetoothDevice | null;
  /** Keeps items unlocked after runs are deleted. */
  highestLevel: number;
  /** The last DELETE ALL DATA. It also applies to watch runs that the phone had not received. */
  dataDeletedAt: string | null;
  /** When the runner last changed each field. A restore keeps the later change. */
  changedAt: Partial<Record<string, string>>;
}
