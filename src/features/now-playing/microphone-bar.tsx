import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { GlassPanel } from '@/components/ui/glass-panel';
import { Icon } from '@/components/ui/icon';
import { SwitchIndicator } from '@/components/ui/switch-indicator';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRuntime } from '@/runtime/runtime-context';

import { LevelMeter } from './level-meter';
import { STATUS_LABELS } from './status-text';

/** The mic switch with the session's state and the level meter. It never scrolls away. */
export function MicrophoneBar(): ReactElement {
  const { settings, listening } = useRuntime();
  const micOn = useSetting('micOn');
  const status = useNowPlaying((nowPlaying) => nowPlaying.status);
  const hasAccess = useStore(listening.microphoneStore, ({ access }) => access === 'granted');
  const isListening = micOn && hasAccess;
  const label = micOn && !hasAccess ? 'No mic access' : STATUS_LABELS[status];
  useAnnouncement(label);
  return (
    <GlassPanel radius={RADIUS.xl}>
      <Touchable
        role="switch"
        aria-label="Microphone"
        aria-checked={micOn}
        accessibilityHint={label}
        onPress={() => settings.update({ micOn: !micOn })}
        style={styles.bar}
      >
        <Icon
          name={isListening ? 'mic' : 'mic-off'}
          tone={isListening ? 'accent' : 'secondaryText'}
        />
        <Text
          variant="row"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {isListening && <LevelMeter />}
        <SwitchIndicator isOn={micOn} />
      </Touchable>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.xl,
  },
  label: { flex: 1 },
});
