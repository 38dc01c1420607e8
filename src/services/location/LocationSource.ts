import type { GeoPoint } from '../../types/geo';

/** A run can start only with `granted`. `disabled` means that location services are off. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'disabled';

export interface LocationPermissions {
  foreground: LocationAccess;
  isBackgroundGranted: boolean;
}

export interface TrackingListener {
  /**
   * Batches can be unsorted and can overlap. Altitudes are above sea level. The background task
   * awaits the result, because Android can destroy its JavaScript runtime soon after it returns.
   */
  onFixes(fixes: GeoPoint[]): Promise<void>;
  /** Tracking continues after an error. */
  onError(error: Error): void;
}

export interface LocationSource {
  /** Shows no prompt. */
  getPermissions(): Promise<LocationPermissions>;
  /** Prompts for what is needed to start a run, where the system still allows a prompt. */
  requestPermissions(): Promise<LocationPermissions>;
  /** Prompts for background access, or opens settings where the system allows no prompt. */
  requestBackgroundPermission(): Promise<LocationPermissions>;
  /** Opens the system settings page on which the runner can change `access`. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Delivers fixes in the foreground only. Resolves to a function that stops them. */
  watchFixes(onFix: (fix: GeoPoint) => void, onError: (error: Error) => void): Promise<() => void>;
  setTrackingListener(listener: TrackingListener): void;
  /** Delivers fixes to the tracking listener, also while the screen is locked. */
  startTracking(): Promise<void>;
  /** Does nothing when tracking is not started. */
  stopTracking(): Promise<void>;
}
