import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { IntroScreen } from '@/components/ui/intro-screen';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SleeveIllustration } from '@/components/ui/sleeve-illustration';
import { Text } from '@/components/ui/text';
import { FREE_RECORDS_PER_MONTH, TRIAL_DAYS } from '@/features/billing/quota-rules';
import { ModeControl } from '@/features/settings/mode-control';
import { usePageTitle } from '@/hooks/use-page-title';
import { useRuntime } from '@/runtime/runtime-context';

export function OnboardingScreen(): ReactElement {
  const { listening, settings } = useRuntime();
  usePageTitle('Welcome');
  const completion = useMutation({
    mutationFn: () => listening.requestMicrophoneAccess(),
    // Now Playing explains a refusal, so every answer leads there.
    onSettled: () => settings.update({ hasCompletedOnboarding: true }),
  });

  return (
    <IntroScreen
      title="Gatefold"
      message="Put a record on. See the song, the side and the people who made it."
      renderImage={(size) => <SleeveIllustration icon="musical-notes" size={size} />}
    >
      <RowGroup>
        <Row
          icon="mic-outline"
          title="It listens with the microphone"
          subtitle="Only a fingerprint is sent. The sound is never saved and never leaves this device."
        />
        <Row
          icon="bulb-outline"
          title="It learns your records"
          subtitle="If Gatefold doesn’t know one, choose it, play it once, and it will."
        />
      </RowGroup>
      <YStack gap="$sm">
        <Text variant="overline" tone="secondaryText" headingLevel={2} isCentered>
          What do you play?
        </Text>
        <ModeControl />
      </YStack>
      <YStack gap="$sm">
        <Button
          label="Continue"
          isLoading={completion.isPending}
          onPress={() => completion.mutate()}
        />
        <Text variant="caption" tone="secondaryText" isCentered>
          {`Unlimited for ${TRIAL_DAYS} days, then ${FREE_RECORDS_PER_MONTH} free records a month.`}
        </Text>
      </YStack>
    </IntroScreen>
  );
}
