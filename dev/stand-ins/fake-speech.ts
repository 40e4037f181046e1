import type { Speech } from '@/api/device/speech';

export function createFakeSpeech(): Speech {
  return { speakText: () => undefined, stopSpeaking: async () => undefined };
}
