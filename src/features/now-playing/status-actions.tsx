import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { describeQuota } from '@/features/billing/quota-text';
import { useQuotaStatus } from '@/features/billing/use-quota-status';
import type { SessionStatus } from '@/features/listening/now-playing';
import { useRuntime } from '@/runtime/runtime-context';

function LimitActions(): ReactElement {
  const router = useRouter();
  const quotaStatus = useQuotaStatus();
  return (
    <YStack gap="$ms">
      <Text variant="row" isCentered>
        {describeQuota(quotaStatus)}
      </Text>
      <Button label="See plans" onPress={() => router.push('/paywall')} />
    </YStack>
  );
}

/** What the user can do about the session's state. */
export function StatusActions({ status }: { status: SessionStatus }): ReactElement | null {
  const router = useRouter();
  const { listening, settings } = useRuntime();
  switch (status) {
    case 'notFound':
      return (
        <YStack gap="$sm">
          <Button
            label="Search for the album"
            icon="search"
            onPress={() => router.push('/album-picker')}
          />
          <Button
            label="Listen again"
            variant="secondary"
            onPress={() => listening.retryRecognition()}
          />
        </YStack>
      );
    case 'micOff':
      return (
        <Button
          label="Turn the mic on"
          icon="mic"
          variant="secondary"
          onPress={() => settings.update({ micOn: true })}
        />
      );
    case 'limitReached':
      return <LimitActions />;
    default:
      return null;
  }
}
