import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { LEARN_PICKER_HREF } from '@/features/albums/album-picker-href';
import { describeQuota } from '@/features/billing/quota-text';
import { useQuotaStatus } from '@/features/billing/use-quota-status';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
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

function UnknownRecordActions(): ReactElement {
  const router = useRouter();
  // Learning needs a side that plays from its start, which radio and playlists do not have.
  const canLearn = ['vinyl', 'cd'].includes(useSetting('mode'));
  return (
    <YStack gap="$sm">
      {canLearn && (
        <Button
          label="Learn this record"
          icon="bulb"
          onPress={() => router.push(LEARN_PICKER_HREF)}
        />
      )}
      <Button
        label="Search for the album"
        icon="search"
        variant={canLearn ? 'secondary' : 'primary'}
        onPress={() => router.push('/album-picker')}
      />
    </YStack>
  );
}

/** What the user can do about the session's state. */
export function StatusActions(): ReactElement | null {
  const { listening, settings } = useRuntime();
  const { status, notFoundReason } = useNowPlaying((state) => state);
  switch (status) {
    case 'notFound':
      return notFoundReason === 'serverUnreachable' ? (
        <Button label="Try again" icon="refresh" onPress={() => listening.retryRecognition()} />
      ) : (
        <UnknownRecordActions />
      );
    case 'micOff':
      return (
        <Button
          label="Turn the mic on"
          icon="mic"
          onPress={() => settings.update({ micOn: true })}
        />
      );
    case 'limitReached':
      return <LimitActions />;
    default:
      return null;
  }
}
