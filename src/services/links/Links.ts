export interface UrlListener {
  onUrl: (url: string) => void;
  onError: (error: unknown) => void;
}

/** The URLs with which other apps open this one. */
export interface Links {
  /**
   * Delivers each URL that starts with prefix once, including the one that launched the app.
   * Returns a function that removes the listener.
   */
  addUrlListener(prefix: string, listener: UrlListener): () => void;
}
