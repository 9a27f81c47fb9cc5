import { XStack, YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { CONTENT_COLUMN_STYLE, ScreenScrollView } from '@/components/ui/screen';
import { SleeveIllustration } from '@/components/ui/sleeve-illustration';
import { Text } from '@/components/ui/text';
import { TintedBackground } from '@/components/ui/tinted-background';
import { MAX_FORM_WIDTH, SPACE } from '@/constants/layout';
import { useGoBack } from '@/hooks/use-go-back';
import { useRuntime } from '@/runtime/runtime-context';

import { PlanChooser } from './plan-chooser';
import { describeQuota } from './quota-text';
import { useQuotaStatus } from './use-quota-status';
import { useRestorePurchases } from './use-restore-purchases';

function Plans(): ReactElement {
  const { billing } = useRuntime().services;
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  if (plansQuery.isPending) return <LoadingState label="Loading plans" />;
  if (plansQuery.isError) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="The plans didn’t load"
        message="Check your connection."
        isError
      >
        <Button label="Try again" variant="secondary" onPress={() => void plansQuery.refetch()} />
      </Notice>
    );
  }
  if (plansQuery.data.length === 0) {
    return (
      <Notice
        icon="information-circle-outline"
        title="Subscriptions are unavailable"
        message="This version of Gatefold can’t sell one. Your free records return on the 1st of each month."
      />
    );
  }
  return <PlanChooser plans={plansQuery.data} />;
}

export function PaywallScreen(): ReactElement {
  const { toasts } = useRuntime();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const quotaStatus = useQuotaStatus();
  const { restore, isRestoring } = useRestorePurchases();

  const isSubscribed = quotaStatus.kind === 'subscribed';
  const handleSubscribed = useEffectEvent(() => {
    toasts.show({ message: 'Gatefold Unlimited is on' });
    goBack();
  });
  useEffect(() => {
    if (isSubscribed) handleSubscribed();
  }, [isSubscribed]);

  return (
    <YStack flex={1} paddingTop={insets.top + SPACE.ms}>
      <TintedBackground />
      <XStack {...CONTENT_COLUMN_STYLE} justifyContent="flex-end">
        <IconButton icon="close" label="Close" onPress={goBack} />
      </XStack>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <YStack alignItems="center" gap="$sm">
          <YStack paddingBottom="$ms">
            <SleeveIllustration icon="infinite" />
          </YStack>
          <Text variant="title" role="heading" isCentered>
            Gatefold Unlimited
          </Text>
          <Text tone="secondaryText" isCentered>
            Play every record you own, with its sides, liner notes and visuals.
          </Text>
          <Text variant="row" tone="accent" isCentered>
            {describeQuota(quotaStatus)}
          </Text>
        </YStack>
        <Plans />
        <Button
          label="Restore purchases"
          variant="plain"
          isLoading={isRestoring}
          onPress={restore}
        />
      </ScreenScrollView>
    </YStack>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: MAX_FORM_WIDTH, justifyContent: 'center' },
});
