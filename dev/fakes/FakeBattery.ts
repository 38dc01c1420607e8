import type { Battery, BatteryRestriction } from '../../src/services/battery/Battery';

export class FakeBattery implements Battery {
  restriction: BatteryRestriction | null = null;
  readonly openedSettings: BatteryRestriction[] = [];

  async getRestriction(): Promise<BatteryRestriction | null> {
    return this.restriction;
  }

  async openSettings(restriction: BatteryRestriction): Promise<void> {
    this.openedSettings.push(restriction);
  }
}
