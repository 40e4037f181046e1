import * as ExpoSpeech from 'expo-speech';

export interface Speech {
  speakText(text: string): void;
  stopSpeaking(): Promise<void>;
}

export const expoSpeech: Speech = {
  speakText: (text) => ExpoSpeech.speak(text, { language: 'en' }),
  stopSpeaking: () => ExpoSpeech.stop(),
};
