import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/runtime/runtime-context';

import { LISTENING_MODES, type ListeningMode } from './settings-schema';
import { useSetting } from './use-setting';

const MODE_TEXTS: Record<ListeningMode, { label: string; description: string }> = {
  vinyl: { label: 'Vinyl', description: 'Sides as pressed, with progress through the side.' },
  cd: { label: 'CD', description: 'One track list, with progress through the track.' },
  radio: { label: 'Radio', description: 'Just the song that’s on.' },
  playlist: { label: 'Playlist', description: 'Each song with the album it comes from.' },
};

export function ModeControl(): ReactElement {
  const { settings } = useRuntime();
  const mode = useSetting('mode');
  return (
    <YStack gap="$sm">
      <SegmentedControl
        label="Listening mode"
        options={LISTENING_MODES.map((value) => ({ value, label: MODE_TEXTS[value].label }))}
        value={mode}
        onChange={(value) => settings.update({ mode: value })}
      />
      <Text variant="caption" tone="secondaryText" isCentered>
        {MODE_TEXTS[mode].description}
      </Text>
    </YStack>
  );
}
