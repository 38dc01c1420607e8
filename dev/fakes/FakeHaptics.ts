import type { HapticIntent, Haptics } from '../../src/services/haptics/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedIntents: HapticIntent[] = [];

  async playEffect(intent: HapticIntent): Promise<void> {
    this.playedIntents.push(intent);
  }
}
