export interface AppLifecycle {
  /** False while the phone is locked or shows another app. */
  isInForeground(): boolean;
  /** Calls onChange after each change of state. Returns a function that removes it. */
  addListener(onChange: () => void): () => void;
}
