import type { ReactNode } from 'react';
import { BILLING_OUTCOME_MESSAGES, type BillingOutcome } from '@/constants/subscription';
import { GRID_MAX_FONT_SCALE } from '@/constants/theme';
import { isBillingFailure } from '@/store/subscription/billing';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

export function BillingOutcomeMessage({ outcome }: { outcome: BillingOutcome }): ReactNode {
  const message = BILLING_OUTCOME_MESSAGES[outcome];
  useAnnouncement(message);
  return (
    <Text
      role="alert"
      variant="secondaryStrong"
      color={isBillingFailure(outcome) ? 'danger' : 'text'}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      isCentered
    >
      {message}
    </Text>
  );
}
