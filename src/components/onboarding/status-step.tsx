import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIPEDEMA_STATUS_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { LIPEDEMA_STATUSES } from '@/constants/vocabulary';
import { useAction } from '@/store/actions';
import { useSettings, useUpdateSettings } from '@/store/settings';
import { Button } from '../ui/button';
import { RadioCard } from '../ui/choice-row';
import { OnboardingStep } from './onboarding-step';

export function StatusStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const [status, setStatus] = useState(useSettings().status);
  const updateSettings = useUpdateSettings();
  const saving = useAction(async () => {
    await updateSettings({ status });
    onContinue();
  });
  return (
    <OnboardingStep
      stepNumber={2}
      title="Where are you with lipedema?"
      introduction="This is printed on reports you make. You can change it in Settings."
      buttons={<Button label="Continue" disabled={status === null} onPress={saving.run} />}
    >
      <View role="radiogroup" aria-label="Lipedema status" style={styles.options}>
        {LIPEDEMA_STATUSES.map((option) => (
          <RadioCard
            key={option}
            label={LIPEDEMA_STATUS_LABELS[option]}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </View>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
