import { XStack, YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useRuntime } from '@/runtime/runtime-context';

import type { TvHelpTopic } from './create-tv-display';
import { useTvDisplay } from './use-tv-display';

interface HelpStep {
  icon: IconName;
  text: string;
}

const REMOTE_STEP: HelpStep = {
  icon: 'phone-portrait-outline',
  text: 'The TV gets its own display, and this device becomes the remote.',
};

const HELP_STEPS: Record<TvHelpTopic, HelpStep[]> = {
  noScreen: Platform.select<HelpStep[]>({
    ios: [
      { icon: 'copy-outline', text: 'Open Control Centre and tap Screen Mirroring.' },
      { icon: 'tv-outline', text: 'Choose your TV. An HDMI adapter works too.' },
      REMOTE_STEP,
    ],
    android: [
      { icon: 'copy-outline', text: 'Open Quick Settings and tap Screen Cast or Smart View.' },
      { icon: 'tv-outline', text: 'Choose your TV. An HDMI adapter works too.' },
      REMOTE_STEP,
    ],
    default: [
      { icon: 'tv-outline', text: 'Connect your TV by cable or as a wireless display.' },
      { icon: 'copy-outline', text: 'In your display settings, extend the desktop to the TV.' },
      { icon: 'keypad-outline', text: 'Press T. In the installed app, Ctrl+T or ⌘T works too.' },
    ],
  }),
  popupBlocked: [
    {
      icon: 'open-outline',
      text: 'Your browser blocked the TV window. Try again, or allow pop-ups for Gatefold.',
    },
  ],
  failed: [
    {
      icon: 'alert-circle-outline',
      text: 'The display couldn’t start on your TV. Check the connection and try again.',
    },
  ],
};

export function TvHelpSheet(): ReactElement | null {
  const { tvDisplay } = useRuntime();
  const router = useRouter();
  const colors = useColors();
  const helpTopic = useTvDisplay((state) => state.helpTopic);
  if (helpTopic === null) return null;

  function showOnDevice(): void {
    tvDisplay.closeHelp();
    router.navigate('/tv');
  }

  const isScreenMissing = helpTopic === 'noScreen';
  return (
    <Sheet
      title={isScreenMissing ? 'Connect a TV' : 'Show on TV'}
      isOpen
      onClose={tvDisplay.closeHelp}
    >
      {HELP_STEPS[helpTopic].map(({ icon, text }) => (
        <XStack key={text} gap="$md" alignItems="center">
          <YStack
            width={MIN_TOUCH_SIZE}
            height={MIN_TOUCH_SIZE}
            alignItems="center"
            justifyContent="center"
            borderRadius="$sm"
            backgroundColor={colors.accentSoft}
          >
            <Icon name={icon} tone="accent" />
          </YStack>
          <YStack flex={1}>
            <Text>{text}</Text>
          </YStack>
        </XStack>
      ))}
      <YStack gap="$sm" paddingTop="$sm">
        {!isScreenMissing && <Button label="Try again" onPress={tvDisplay.toggle} />}
        <Button
          label="Full screen on this device"
          icon="expand"
          variant="secondary"
          onPress={showOnDevice}
        />
      </YStack>
    </Sheet>
  );
}
