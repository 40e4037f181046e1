import type { Speech } from '@/api/device/speech';

export interface FakeSpeech extends Speech {
  spokenTexts: string[];
  /** The last text, until it is stopped. */
  getCurrentText(): string | null;
}

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  let currentText: string | null = null;
  return {
    spokenTexts,
    getCurrentText: () => currentText,
    speakText(text) {
      spokenTexts.push(text);
      currentText = text;
    },
    async stopSpeaking() {
      currentText = null;
    },
  };
}
