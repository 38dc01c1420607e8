import type { KeepAwake } from '../../src/services/keepAwake/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  async activate(): Promise<void> {
    this.isActive = true;
  }

  async deactivate(): Promise<void> {
    this.isActive = false;
  }
}
