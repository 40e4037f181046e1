import * as ExpoSpeech from 'expo-speech';

const SPEECH_RATE = 0.9;

export interface Speech {
  speakText(text: string): void;
  stopSpeaking(): Promise<void>;
}

export const expoSpeech: Speech = {
  // With its own audio session, iOS lowers other audio during speech instead of stopping it.
  speakText: (text) => ExpoSpeech.speak(text, { language: 'en', rate: SPEECH_RATE, useApplicationAudioSession: false }),
  stopSpeaking: () => ExpoSpeech.stop(),
};
