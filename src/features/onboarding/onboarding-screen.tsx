import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { CONTENT_COLUMN_STYLE, ScreenScrollView } from '@/components/ui/screen';
import { SleeveIllustration } from '@/components/ui/sleeve-illustration';
import { Text } from '@/components/ui/text';
import { TintedBackground } from '@/components/ui/tinted-background';
import { MAX_FORM_WIDTH, SPACE } from '@/constants/layout';
import { FREE_RECORDS_PER_MONTH, TRIAL_DAYS } from '@/features/billing/quota-rules';
import { ModeControl } from '@/features/settings/mode-control';
import { useRuntime } from '@/runtime/runtime-context';

export function OnboardingScreen(): ReactElement {
  const { listening, settings } = useRuntime();
  const insets = useSafeAreaInsets();
  const completion = useMutation({
    mutationFn: () => listening.requestMicrophoneAccess(),
    // Now Playing explains a refusal, so every answer leads there.
    onSettled: () => settings.update({ hasCompletedOnboarding: true }),
  });

  return (
    <YStack flex={1} paddingTop={insets.top} paddingBottom={Math.max(insets.bottom, SPACE.md)}>
      <TintedBackground />
      <ScreenScrollView bottomInset={SPACE.md} contentContainerStyle={styles.content}>
        <YStack alignItems="center" gap="$sm">
          <YStack paddingBottom="$ms">
            <SleeveIllustration icon="musical-notes" />
          </YStack>
          <Text variant="largeTitle" role="heading" isCentered>
            Gatefold
          </Text>
          <Text tone="secondaryText" isCentered>
            Put a record on. See the song, the side and the people who made it.
          </Text>
        </YStack>
        <RowGroup>
          <Row
            icon="finger-print"
            title="Only a fingerprint is sent"
            subtitle="The sound in your room is never saved and never leaves this device."
          />
          <Row
            icon="bulb-outline"
            title="It learns your records"
            subtitle="If Gatefold doesn’t know one, choose it, play it once, and it will."
          />
        </RowGroup>
        <YStack gap="$sm">
          <Text variant="overline" tone="secondaryText" role="heading" isCentered>
            What do you play?
          </Text>
          <ModeControl />
        </YStack>
      </ScreenScrollView>
      <YStack {...CONTENT_COLUMN_STYLE} maxWidth={MAX_FORM_WIDTH} gap="$sm" paddingTop="$sm">
        <Button
          label="Allow microphone"
          icon="mic"
          isLoading={completion.isPending}
          onPress={() => completion.mutate()}
        />
        <Text variant="caption" tone="secondaryText" isCentered>
          {`Unlimited for ${TRIAL_DAYS} days, then ${FREE_RECORDS_PER_MONTH} free records a month.`}
        </Text>
      </YStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: MAX_FORM_WIDTH, justifyContent: 'center', paddingTop: SPACE.lg },
});
