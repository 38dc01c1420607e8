import type { AppLifecycle } from '../../src/services/appLifecycle/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private state: 'foreground' | 'background' = 'foreground';
  private readonly listeners = new Set<() => void>();

  setState(state: 'foreground' | 'background'): void {
    this.state = state;
    for (const onChange of [...this.listeners]) onChange();
  }

  isInForeground(): boolean {
    return this.state === 'foreground';
  }

  addListener(onChange: () => void): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }
}
