import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Columns } from '@/components/ui/columns';
import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SubscriptionSettingsGroup } from '@/features/billing/subscription-settings-group';
import { TabScreen, TabScrollView } from '@/features/navigation/tab-screen';
import { SyncSettingsGroup } from '@/features/sync/sync-settings-group';
import { useRuntime } from '@/runtime/runtime-context';

import { DeleteDataGroup } from './delete-data-group';
import { ModeControl } from './mode-control';
import { useSetting } from './use-setting';

function ListeningGroup(): ReactElement {
  const router = useRouter();
  const { settings } = useRuntime();
  const micOn = useSetting('micOn');
  return (
    <RowGroup title="Listening">
      <YStack padding="$ms">
        <ModeControl />
      </YStack>
      <SwitchRow
        icon="mic-outline"
        title="Microphone"
        subtitle="One fingerprint a song"
        isOn={micOn}
        onChange={(isOn) => settings.update({ micOn: isOn })}
      />
      <Row
        icon="bulb-outline"
        title="Learned records"
        onPress={() => router.push('/learned-records')}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  return (
    <TabScreen title="Settings">
      <TabScrollView>
        <Columns
          start={
            <>
              <ListeningGroup />
              <SubscriptionSettingsGroup />
            </>
          }
          end={
            <>
              <SyncSettingsGroup />
              <RowGroup>
                <Row
                  icon="information-circle-outline"
                  title="About Gatefold"
                  subtitle="Version, privacy and credits"
                  onPress={() => router.push('/about')}
                />
              </RowGroup>
              <DeleteDataGroup />
            </>
          }
        />
      </TabScrollView>
    </TabScreen>
  );
}
