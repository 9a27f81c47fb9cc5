import { YStack } from '@tamagui/stacks';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ExternalLink } from '@/components/ui/external-link';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView, StackScreen } from '@/components/ui/screen';
import { SleeveIllustration } from '@/components/ui/sleeve-illustration';
import { Text } from '@/components/ui/text';

/** Discogs' terms require this exact notice. */
const DISCOGS_NOTICE =
  "This application uses Discogs' API but is not affiliated with, sponsored or endorsed by Discogs. 'Discogs' is a trademark of Zink Media, LLC.";

export function AboutScreen(): ReactElement {
  return (
    <StackScreen title="About">
      <ScreenScrollView>
        <YStack alignItems="center" gap="$xs" paddingTop="$md">
          <YStack paddingBottom="$ms">
            <SleeveIllustration icon="musical-notes" />
          </YStack>
          <Text variant="title">Gatefold</Text>
          <Text tone="secondaryText">{`Version ${Constants.expoConfig?.version}`}</Text>
        </YStack>
        <RowGroup title="Privacy">
          <Row
            icon="finger-print"
            title="Fingerprints, never sound"
            subtitle="Gatefold turns music into a fingerprint on this device. The sound is never saved or sent."
          />
          <Row
            icon="person-outline"
            title="No account"
            subtitle="The server knows this device only by a random number. There are no ads and no analytics."
          />
          <Row
            icon="cloud-outline"
            title="You choose what is stored"
            subtitle="The server keeps your history only if you turn on sync, and fingerprints only of records you teach it. Video loops never leave this device."
          />
        </RowGroup>
        <RowGroup title="Sources">
          <YStack paddingHorizontal="$md" paddingTop="$md">
            <Text variant="row">Discogs</Text>
            <Text variant="caption" tone="secondaryText">
              {DISCOGS_NOTICE}
            </Text>
            <ExternalLink label="discogs.com" url="https://www.discogs.com" />
          </YStack>
          <YStack paddingHorizontal="$md" paddingTop="$md">
            <Text variant="row">Wikipedia</Text>
            <Text variant="caption" tone="secondaryText">
              Stories are shortened from Wikipedia articles. Each one links to its article.
            </Text>
            <ExternalLink
              label="CC BY-SA 4.0 licence"
              url="https://creativecommons.org/licenses/by-sa/4.0/"
            />
          </YStack>
        </RowGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}
