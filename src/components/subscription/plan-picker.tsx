import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Plan } from '@/api/device/billing';
import { PLAN_LABELS } from '@/constants/subscription';
import { SPACING } from '@/constants/theme';
import { Card } from '../ui/card';
import { RadioCard } from '../ui/choice-row';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';

interface PlanPickerProps {
  plans: readonly Plan[];
  isLoading: boolean;
  selectedPlan: Plan | undefined;
  onSelect: (planId: string) => void;
}

/** The store's plans, or the reason that there are none. */
export function PlanPicker({ plans, isLoading, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  const colors = useColors();
  if (isLoading) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="secondary" isCentered>
          Getting prices from the store…
        </Text>
      </Card>
    );
  }
  if (plans.length === 0) {
    return (
      <Notice
        icon={Store}
        title="The store isn’t available"
        message="Plus can’t be bought right now. You can keep logging, and everything you log will be here for your trends and reports."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map((plan) => (
        <RadioCard
          key={plan.id}
          label={PLAN_LABELS[plan.period].name}
          subtitle={PLAN_LABELS[plan.period].billing}
          value={plan.price}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 166, justifyContent: 'center' },
  plans: { gap: SPACING.md },
});
