import { useState, type ReactNode } from 'react';
import { DisclaimerStep } from '@/components/onboarding/disclaimer-step';
import { NotificationsStep } from '@/components/onboarding/notifications-step';
import { StatusStep } from '@/components/onboarding/status-step';
import { useSettings } from '@/store/settings';

export default function OnboardingScreen(): ReactNode {
  const { disclaimerAcceptedAt } = useSettings();
  const [isStatusDone, setIsStatusDone] = useState(false);
  if (disclaimerAcceptedAt === null) return <DisclaimerStep />;
  if (!isStatusDone) return <StatusStep onContinue={() => setIsStatusDone(true)} />;
  return <NotificationsStep onBack={() => setIsStatusDone(false)} />;
}
