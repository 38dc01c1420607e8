import type { Links, UrlListener } from '../../src/services/links/Links';

export class FakeLinks implements Links {
  private pendingUrl: string | null = null;
  private readonly listenersByPrefix = new Map<string, UrlListener>();

  /** The URL waits for a listener, like one that launches the app. */
  receiveUrl(url: string): void {
    const [, listener] =
      [...this.listenersByPrefix].find(([prefix]) => url.startsWith(prefix)) ?? [];
    this.pendingUrl = listener ? null : url;
    if (listener) void Promise.resolve(url).then(listener.onUrl);
  }

  addUrlListener(prefix: string, listener: UrlListener): () => void {
    this.listenersByPrefix.set(prefix, listener);
    if (this.pendingUrl !== null) this.receiveUrl(this.pendingUrl);
    return () => this.listenersByPrefix.delete(prefix);
  }
}
