import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useSetting } from '@/features/settings/use-setting';
import { useRuntime } from '@/runtime/runtime-context';

import type { ImportFailure } from './create-loops';
import { EditLoopSheet } from './edit-loop-sheet';
import type { Loop } from './loop';
import { LoopRow } from './loop-row';
import { useLoops, usePlayableLoops } from './use-loops';

const IMPORT_FAILURE_MESSAGES: Record<ImportFailure['reason'], string> = {
  unplayable: 'This device can’t play it. An MP4 file with H.264 video works everywhere.',
  storageFull: 'There isn’t enough free storage. Delete a loop or free up some space.',
  copyFailed: 'The video couldn’t be copied. Try again.',
};

function getToggleSubtitle(loopCount: number, playableCount: number): string {
  if (loopCount === 0) return 'Add videos to play them in place of the visualizer, cut on the beat';
  if (playableCount === 0) return 'None of your videos can be played, so the visualizer shows';
  return 'Play your videos in place of the visualizer, cut on the beat';
}

export function LoopLibrary(): ReactElement {
  const runtime = useRuntime();
  const loops = useLoops();
  const playableCount = usePlayableLoops().length;
  const isEnabled = useSetting('useLoops');
  const [editedLoop, setEditedLoop] = useState<Loop | null>(null);
  const videoImport = useMutation({ mutationFn: runtime.loops.importVideos });

  function setEnabled(useLoops: boolean): void {
    if (!useLoops || loops.length > 0) {
      runtime.settings.update({ useLoops });
      return;
    }
    videoImport.mutate(undefined, {
      onSuccess: () =>
        runtime.settings.update({ useLoops: runtime.loops.store.getState().loops.length > 0 }),
    });
  }

  return (
    <YStack gap="$ms">
      <RowGroup title="Loops" footer="Loops play without sound and never leave this device.">
        <SwitchRow
          icon="film-outline"
          title="My loops"
          subtitle={getToggleSubtitle(loops.length, playableCount)}
          isOn={isEnabled}
          onChange={setEnabled}
        />
        {loops.map((loop) => (
          <LoopRow key={loop.id} loop={loop} onPress={() => setEditedLoop(loop)} />
        ))}
      </RowGroup>
      {videoImport.data?.map(({ loopName, reason }, index) => (
        <Notice
          key={index}
          icon="alert-circle-outline"
          title={`“${loopName}” wasn’t added`}
          message={IMPORT_FAILURE_MESSAGES[reason]}
          isError
        />
      ))}
      {videoImport.isError && (
        <Notice
          icon="alert-circle-outline"
          title="Your choice couldn’t be opened"
          message="Choose a video file, and check that this device has room for a copy."
          isError
        />
      )}
      <Button
        label="Add videos"
        icon="add"
        variant="secondary"
        isLoading={videoImport.isPending}
        onPress={() => videoImport.mutate()}
      />
      {editedLoop !== null && (
        <EditLoopSheet loop={editedLoop} onClose={() => setEditedLoop(null)} />
      )}
    </YStack>
  );
}
