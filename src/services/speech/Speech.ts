export interface Speech {
  /** Queues text behind any earlier text, and resolves once it has been spoken. */
  speakText(text: string): Promise<void>;
}
