import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GRID_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useBillingActions, usePlansQuery, type UnsuccessfulOutcome } from '@/store/subscription/billing';
import { Button } from '../ui/button';
import { Header } from '../ui/header';
import { Logo } from '../ui/logo';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { BillingOutcomeMessage } from './billing-outcome-message';
import { PlanPicker } from './plan-picker';
import { PlusBenefits } from './plus-benefits';

const LOGO_SIZE = 88;

export function Paywall(): ReactNode {
  const styles = useStyles();
  const { data: plans = [], isFetching, refetch } = usePlansQuery();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<UnsuccessfulOutcome | null>(null);
  const { purchasePlan, restorePurchases, pendingRequest } = useBillingActions(setOutcome);
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans.at(0);

  function reloadPlans(): void {
    setOutcome(null);
    void refetch();
  }

  const restoreButton = (
    <Button
      label="Restore"
      variant="text"
      isCompact
      isPending={pendingRequest === 'restore'}
      onPress={restorePurchases}
    />
  );

  const footer = (
    <>
      {outcome && !pendingRequest && <BillingOutcomeMessage outcome={outcome} />}
      {selectedPlan || isFetching ? (
        <>
          <Button
            label="Subscribe"
            disabled={!selectedPlan}
            isPending={pendingRequest === 'purchase'}
            onPress={() => selectedPlan && purchasePlan(selectedPlan.id)}
          />
          <Text variant="caption" isCentered maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {selectedPlan && `${selectedPlan.price} a ${selectedPlan.period}. `}
            Renews automatically until you cancel in your store settings.
          </Text>
        </>
      ) : (
        <Button label="Try again" variant="tinted" onPress={reloadPlans} />
      )}
    </>
  );

  return (
    <Screen header={<Header leading="close" trailing={restoreButton} />} footer={footer}>
      <View style={styles.introduction}>
        <View style={styles.logo}>
          <Logo size={LOGO_SIZE} shape="square" />
        </View>
        <Text variant="title" role="heading" isCentered style={styles.title}>
          Lulltide Plus
        </Text>
        <Text variant="secondary" isCentered>
          Logging, History and reminders are always free.
        </Text>
      </View>
      <PlusBenefits />
      <PlanPicker plans={plans} isLoading={isFetching} selectedPlan={selectedPlan} onSelect={setSelectedPlanId} />
      <View style={styles.links}>
        <Button label="Terms" variant="text" isCompact onPress={() => router.navigate('/settings/terms')} />
        <Button label="Privacy" variant="text" isCompact onPress={() => router.navigate('/settings/privacy')} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  logo: { borderWidth: 1, borderColor: colors.border, borderRadius: LOGO_SIZE / 4 + 1 },
  introduction: { alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
    marginTop: 'auto',
  },
}));
