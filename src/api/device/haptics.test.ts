import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { expoHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

test('playSelection plays the selection feedback', () => {
  expoHaptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('playSuccess plays a light impact', () => {
  expoHaptics.playSuccess();

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});

test('feedback that fails leaves no unhandled rejection', async () => {
  const feedback = Promise.reject(new Error('No vibrator'));
  const catchRejection = jest.spyOn(feedback, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(feedback);

  expoHaptics.playSuccess();

  await expect(catchRejection.mock.results[0].value).resolves.toBeUndefined();
});
