import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { DAY_MS, FREE_RECORDS_PER_MONTH, TRIAL_DAYS } from '@/features/billing/quota-rules';
import { describeQuota } from '@/features/billing/quota-text';
import { useQuotaStatus } from '@/features/billing/use-quota-status';
import { useRuntime } from '@/runtime/runtime-context';

import type { FakeBilling } from './fake-billing';

const BEHAVIOR_OPTIONS = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'fail', label: 'Fail' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'slow', label: 'Slow' },
] as const;

export function BillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  const { services, settings, quota, subscription } = useRuntime();
  const behavior = useStore(billing.behaviorStore, (state) => state.behavior);
  const quotaStatus = useQuotaStatus();

  function expireTrial(): void {
    const firstLaunchAt = new Date(services.clock.now() - (TRIAL_DAYS + 1) * DAY_MS).toISOString();
    settings.update({ firstLaunchAt });
  }

  function exhaustQuota(): void {
    expireTrial();
    for (let index = 1; index <= FREE_RECORDS_PER_MONTH; index++) {
      quota.claimRecord(`master-${index}`);
    }
  }

  async function expireSubscription(): Promise<void> {
    await billing.expireSubscription();
    await subscription.refreshEntitlement();
  }

  return (
    <YStack gap="$sm">
      <Text variant="overline" tone="secondaryText" role="heading">
        Sandbox billing
      </Text>
      <Text variant="caption" tone="secondaryText">
        {describeQuota(quotaStatus)}
      </Text>
      <SegmentedControl
        label="Result of the next purchase"
        options={BEHAVIOR_OPTIONS}
        value={behavior}
        onChange={(value) => billing.behaviorStore.setState({ behavior: value })}
      />
      <Button label="Expire the trial" variant="secondary" onPress={expireTrial} />
      <Button label="Use up the free records" variant="secondary" onPress={exhaustQuota} />
      <Button label="Expire the subscription" variant="secondary" onPress={expireSubscription} />
    </YStack>
  );
}
