import { speak, stop } from 'expo-speech';
import { expoSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

test('speakText speaks English in its own audio session', () => {
  expoSpeech.speakText('Get ready.');

  expect(speak).toHaveBeenCalledWith(
    'Get ready.',
    expect.objectContaining({ language: 'en', useApplicationAudioSession: false }),
  );
});

test('stopSpeaking stops the synthesizer', async () => {
  await expoSpeech.stopSpeaking();

  expect(stop).toHaveBeenCalled();
});
