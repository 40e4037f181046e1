import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';
import { useSettings } from '@/store/settings';

export default function NotFoundScreen(): ReactNode {
  const { onboardingCompletedAt } = useSettings();
  return (
    <MessageScreen title="This page doesn’t exist" message="The link may be old or mistyped.">
      <Button label="Back to Lulltide" onPress={() => router.dismissTo(onboardingCompletedAt ? '/' : '/onboarding')} />
    </MessageScreen>
  );
}
