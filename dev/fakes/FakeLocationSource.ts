import type {
  LocationAccess,
  LocationPermissions,
  LocationSource,
  TrackingListener,
} from '../../src/services/location/LocationSource';
import type { GeoPoint } from '../../src/types/geo';

/** Replays the fixes that it is given. */
export class FakeLocationSource implements LocationSource {
  permissions: LocationPermissions = { foreground: 'granted', isBackgroundGranted: true };
  isTracking = false;
  readonly openedSettings: LocationAccess[] = [];

  private trackingListener: TrackingListener | null = null;
  private readonly fixListeners = new Set<(fix: GeoPoint) => void>();

  setPermissions(permissions: LocationPermissions): void {
    this.permissions = permissions;
  }

  async deliverFixes(fixes: GeoPoint[]): Promise<void> {
    if (this.permissions.foreground !== 'granted') return;
    for (const onFix of this.fixListeners) fixes.forEach((fix) => onFix(fix));
    if (this.isTracking) await this.trackingListener?.onFixes(fixes);
  }

  async getPermissions(): Promise<LocationPermissions> {
    return this.permissions;
  }

  async requestPermissions(): Promise<LocationPermissions> {
    if (this.permissions.foreground === 'undetermined') {
      this.permissions = { ...this.permissions, foreground: 'granted' };
    }
    return this.permissions;
  }

  async requestBackgroundPermission(): Promise<LocationPermissions> {
    this.permissions = { ...this.permissions, isBackgroundGranted: true };
    return this.permissions;
  }

  async openSettings(access: LocationAccess): Promise<void> {
    this.openedSettings.push(access);
  }

  async watchFixes(onFix: (fix: GeoPoint) => void): Promise<() => void> {
    this.fixListeners.add(onFix);
    return () => this.fixListeners.delete(onFix);
  }

  setTrackingListener(listener: TrackingListener): void {
    this.trackingListener = listener;
  }

  async startTracking(): Promise<void> {
    const access = this.permissions.foreground;
    if (access !== 'granted') throw new Error(`Location access is "${access}", expected "granted"`);
    this.isTracking = true;
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
  }
}
