import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RowGroup } from '@/components/ui/row-group';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { MAX_SENSITIVITY } from '@/features/settings/settings-schema';
import { useSetting } from '@/features/settings/use-setting';
import { useRuntime } from '@/runtime/runtime-context';

import { BANDS, type Band } from './analysis/audio-snapshot';
import { BandMeter } from './band-meter';

const BAND_LABELS: Record<Band, string> = { bass: 'Bass', mid: 'Mids', treble: 'Treble' };
const STEP_COUNT = 20;

function SensitivityRow({ band, isVisible }: { band: Band; isVisible: boolean }): ReactElement {
  const { settings } = useRuntime();
  const sens = useSetting('sens');
  const valueText = sens[band].toFixed(1);
  return (
    <XStack gap="$md" paddingHorizontal="$md" paddingTop="$ms">
      <BandMeter band={band} isRunning={isVisible} />
      <YStack flex={1}>
        <XStack aria-hidden alignItems="baseline" justifyContent="space-between">
          <Text variant="row">{BAND_LABELS[band]}</Text>
          <Text variant="time" tone="secondaryText">
            {valueText}×
          </Text>
        </XStack>
        <Slider
          label={`${BAND_LABELS[band]} sensitivity`}
          value={sens[band]}
          max={MAX_SENSITIVITY}
          stepCount={STEP_COUNT}
          valueText={valueText}
          onChange={(value) => settings.update({ sens: { ...sens, [band]: value } })}
        />
      </YStack>
    </XStack>
  );
}

export function SensitivityGroup({ isVisible }: { isVisible: boolean }): ReactElement {
  const { microphoneStore } = useRuntime().listening;
  const isCapturing = useStore(microphoneStore, (microphone) => microphone.isCapturing);
  const footer = isCapturing
    ? 'How strongly the picture follows each part of the sound. The bars show what it hears.'
    : 'The microphone is off, so the picture drifts on its own.';
  return (
    <RowGroup title="Sensitivity" footer={footer}>
      {BANDS.map((band) => (
        <SensitivityRow key={band} band={band} isVisible={isVisible} />
      ))}
    </RowGroup>
  );
}
