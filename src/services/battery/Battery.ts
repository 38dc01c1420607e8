/**
 * A setting of Android that can stop a recording while the phone is locked. `batterySaver` applies
 * to the whole phone, and `optimization` to this app.
 */
export type BatteryRestriction = 'batterySaver' | 'optimization';

export interface Battery {
  /** Resolves to null when nothing restricts the app. */
  getRestriction(): Promise<BatteryRestriction | null>;
  /** Opens the system settings page on which the runner can lift `restriction`. */
  openSettings(restriction: BatteryRestriction): Promise<void>;
}
