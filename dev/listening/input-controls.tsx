import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

import type { DevTurntable } from './create-dev-turntable';

export function InputControls({ turntable }: { turntable: DevTurntable }): ReactElement {
  const { player, recognizerSwitch } = turntable;
  const source = useStore(player.store, (state) => state.source);
  const recognizer = useStore(recognizerSwitch, (state) => state.recognizer);
  return (
    <RowGroup>
      <SwitchRow
        icon="mic-outline"
        title="Real microphone"
        subtitle="Playing a sample track turns this off."
        isOn={source === 'microphone'}
        onChange={(isOn) => player.store.setState({ source: isOn ? 'microphone' : 'fixtures' })}
      />
      <SwitchRow
        icon="grid-outline"
        title="Stand-in recognizer"
        subtitle="A table answers instead of the server. It knows the sample albums, at exact speed."
        isOn={recognizer === 'standIn'}
        onChange={(isOn) => recognizerSwitch.setState({ recognizer: isOn ? 'standIn' : 'server' })}
      />
    </RowGroup>
  );
}
