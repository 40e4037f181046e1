import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { DISCLAIMER } from '@/constants/labels';
import { useAcceptDisclaimer } from '@/store/onboarding';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { OnboardingStep } from './onboarding-step';

export function DisclaimerStep(): ReactNode {
  const acceptance = useAcceptDisclaimer();
  return (
    <OnboardingStep
      stepNumber={1}
      title="Welcome to Lulltide"
      introduction="A quiet place to keep track of life with lipedema."
      buttons={<Button label="I understand" onPress={acceptance.run} />}
    >
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          tone="primary"
          title="Stays on your phone"
          subtitle="No account. Your entries leave only when you share them."
        />
        <ListRow icon={Info} tone="primary" title="For wellness and self-tracking" subtitle={DISCLAIMER} />
      </ListCard>
    </OnboardingStep>
  );
}
