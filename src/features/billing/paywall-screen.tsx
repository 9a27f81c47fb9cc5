import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { IntroScreen } from '@/components/ui/intro-screen';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { useEscapeKey } from '@/hooks/use-escape-key';
import { useGoBack } from '@/hooks/use-go-back';
import { usePageTitle } from '@/hooks/use-page-title';
import { useRuntime } from '@/runtime/runtime-context';

import { PlanChooser } from './plan-chooser';
import { QuotaRow } from './quota-row';
import { RecentCovers } from './recent-covers';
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
  const quotaStatus = useQuotaStatus();
  const { restore, isRestoring } = useRestorePurchases();
  usePageTitle('Plans');
  useEscapeKey(goBack);

  const isSubscribed = quotaStatus.kind === 'subscribed';
  const handleSubscribed = useEffectEvent(() => {
    toasts.show({ message: 'Gatefold Unlimited is on' });
    goBack();
  });
  useEffect(() => {
    if (isSubscribed) handleSubscribed();
  }, [isSubscribed]);

  return (
    <IntroScreen
      title="Gatefold Unlimited"
      message="Play every record you own, with its sides, liner notes and visuals."
      renderImage={(size) => <RecentCovers size={size} />}
      onClose={goBack}
    >
      <RowGroup>
        <QuotaRow />
      </RowGroup>
      <Plans />
      <Button label="Restore purchases" variant="plain" isLoading={isRestoring} onPress={restore} />
    </IntroScreen>
  );
}
