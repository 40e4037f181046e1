import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

// A phone without a vibration motor rejects, and the action has succeeded regardless.
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const expoHaptics: Haptics = {
  playSelection: () => ignoreFailure(ExpoHaptics.selectionAsync()),
  playSuccess: () => ignoreFailure(ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light)),
};
