import type { LiveDisplay, LiveDisplayContent } from '../../src/services/liveDisplay/LiveDisplay';

export class FakeLiveDisplay implements LiveDisplay {
  /** What the lock screen shows now. */
  content: LiveDisplayContent | null = null;

  private readonly tickListeners: (() => void)[] = [];

  /** Like Android's module, it emits nothing while no content is shown. */
  emitTick(): void {
    if (this.content) this.tickListeners.forEach((onTick) => onTick());
  }

  async showContent(content: LiveDisplayContent): Promise<void> {
    this.content = content;
  }

  async endDisplay(): Promise<void> {
    this.content = null;
  }

  addTickListener(onTick: () => void): void {
    this.tickListeners.push(onTick);
  }
}
