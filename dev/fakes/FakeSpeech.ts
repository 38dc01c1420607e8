import type { Speech } from '../../src/services/speech/Speech';

export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];

  async speakText(text: string): Promise<void> {
    this.spokenTexts.push(text);
  }
}
