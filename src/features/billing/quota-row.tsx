import { XStack } from '@tamagui/stacks';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useRuntime } from '@/runtime/runtime-context';

import type { Entitlement } from './billing';
import { FREE_RECORDS_PER_MONTH } from './quota-rules';
import { describeQuota, PLAN_TEXTS } from './quota-text';
import { useQuotaStatus } from './use-quota-status';

const STATUS_TITLES = { subscribed: 'Gatefold Unlimited', trial: 'Free trial', free: 'Free plan' };

function describeEntitlement({ plan, expiresAt }: Entitlement): string {
  const planName = plan ? `${PLAN_TEXTS[plan].name} plan` : 'Subscribed';
  return expiresAt ? `${planName}, paid until ${format(expiresAt, 'd MMMM yyyy')}` : planName;
}

function UsedRecordIcons({ usedCount }: { usedCount: number }): ReactElement {
  return (
    <XStack>
      {Array.from({ length: FREE_RECORDS_PER_MONTH }, (_, index) =>
        index < usedCount ? (
          <Icon key={index} name="disc" tone="accent" />
        ) : (
          <Icon key={index} name="ellipse-outline" tone="secondaryText" />
        ),
      )}
    </XStack>
  );
}

/** The current plan and what is left of it. */
export function QuotaRow(): ReactElement {
  const entitlement = useStore(useRuntime().subscription.store);
  const status = useQuotaStatus();
  const isSubscribed = status.kind === 'subscribed';
  return (
    <Row
      icon="albums-outline"
      title={STATUS_TITLES[status.kind]}
      subtitle={isSubscribed ? describeEntitlement(entitlement) : describeQuota(status)}
      accessory={status.kind === 'free' && <UsedRecordIcons usedCount={status.usedCount} />}
    />
  );
}
