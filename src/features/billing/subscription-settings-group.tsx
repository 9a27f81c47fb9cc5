import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

import { QuotaRow } from './quota-row';
import { useQuotaStatus } from './use-quota-status';
import { useRestorePurchases } from './use-restore-purchases';

export function SubscriptionSettingsGroup(): ReactElement {
  const router = useRouter();
  const isSubscribed = useQuotaStatus().kind === 'subscribed';
  const { restore, isRestoring } = useRestorePurchases();
  return (
    <RowGroup title="Plan">
      <QuotaRow />
      {!isSubscribed && (
        <Row
          icon="infinite"
          title="Get Gatefold Unlimited"
          subtitle="Monthly or yearly"
          onPress={() => router.push('/paywall')}
        />
      )}
      <Row
        icon="refresh"
        title="Restore purchases"
        accessory={isRestoring && <ActivityIndicator aria-label="Restoring" />}
        onPress={restore}
      />
    </RowGroup>
  );
}
