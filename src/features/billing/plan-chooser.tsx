import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/runtime/runtime-context';

import type { Plan } from './billing';
import { PlanCard } from './plan-card';
import { PLAN_TEXTS } from './quota-text';

export function PlanChooser({ plans }: { plans: Plan[] }): ReactElement {
  const { subscription } = useRuntime();
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);
  const purchase = useMutation({ mutationFn: () => subscription.purchase(selectedPlan.id) });

  return (
    <YStack gap="$ms">
      <XStack role="radiogroup" aria-label="Plan" flexWrap="wrap" gap="$ms">
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlan.id}
            onSelect={() => setSelectedPlan(plan)}
          />
        ))}
      </XStack>
      {purchase.isError && (
        <Notice
          icon="alert-circle-outline"
          title="The purchase didn’t go through"
          message="Check your connection and payment method, then try again."
          isError
        />
      )}
      {purchase.data?.outcome === 'cancelled' && (
        <Notice
          icon="information-circle-outline"
          title="Purchase cancelled"
          message="You haven’t been charged."
        />
      )}
      <Button label="Subscribe" isLoading={purchase.isPending} onPress={() => purchase.mutate()} />
      <Text variant="caption" tone="secondaryText" isCentered>
        {`${selectedPlan.price} a ${PLAN_TEXTS[selectedPlan.id].period}, renewing until you cancel.`}
      </Text>
    </YStack>
  );
}
