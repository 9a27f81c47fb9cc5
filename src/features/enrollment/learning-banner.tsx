import { XStack, YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/runtime/runtime-context';

import { LearningIndicator } from './learning-indicator';
import { getNextSide, type Learning } from './learning-state';
import { isSentAutomatically, type PendingUpload } from './upload-queue';
import { useLearning, useLearningStatus, useResultUpload } from './use-learning';

type FinishedLearning = Extract<Learning, { phase: 'finished' }>;

const isComplete = ({ side, learnedTrackCount }: FinishedLearning): boolean =>
  learnedTrackCount === side.tracks.length;

function getIcon(learning: Learning, upload: PendingUpload | undefined): IconName {
  if (learning.phase === 'asking') return 'help';
  if (learning.phase !== 'finished') return 'bulb';
  if (upload) return isSentAutomatically(upload) ? 'cloud-upload' : 'alert';
  return isComplete(learning) ? 'checkmark' : 'pause';
}

function ResultActions({ learning }: { learning: FinishedLearning }): ReactElement | null {
  const router = useRouter();
  const { enrollment } = useRuntime();
  const upload = useResultUpload();
  const hasOffered = useStore(enrollment.preferencesStore, (state) => state.hasOfferedRecoveryCode);

  if (upload && !isSentAutomatically(upload)) {
    return (
      <Button
        label="Open learned records"
        variant="secondary"
        onPress={() => router.push('/learned-records')}
      />
    );
  }
  const side = isComplete(learning) ? getNextSide(learning) : learning.side;
  const isRecoveryOffered = !hasOffered && !upload && learning.learnedTrackCount > 0;
  if (side === null && !isRecoveryOffered) return null;
  return (
    <YStack gap="$sm">
      {side && (
        <Button
          label={`Learn side ${side.label}${isComplete(learning) ? '' : ' again'}`}
          onPress={() => enrollment.learnSide({ album: learning.album, side })}
        />
      )}
      {isRecoveryOffered && (
        <Button
          label="Get a recovery code"
          icon="key-outline"
          variant="secondary"
          onPress={() => enrollment.setOpenSheet('recoveryCode')}
        />
      )}
    </YStack>
  );
}

/** Shows on Now Playing what is being learned, and what to do after a side. */
export function LearningBanner(): ReactElement | null {
  const { enrollment } = useRuntime();
  const learning = useLearning();
  const upload = useResultUpload();
  const status = useLearningStatus();
  if (status === null) return null;

  const { phase } = learning;
  const endButtonProps = { icon: 'close', tone: 'secondaryText', isPlain: true } as const;
  return (
    <Card gap="$ms">
      <XStack alignItems="center" gap="$ms">
        <LearningIndicator icon={getIcon(learning, upload)} isActive={phase === 'recording'} />
        <YStack flex={1} gap="$xxs" aria-live="polite">
          <Text variant="row">{status.title}</Text>
          <Text variant="caption" tone="secondaryText">
            {status.message}
          </Text>
        </YStack>
        {phase === 'waiting' && (
          <IconButton
            {...endButtonProps}
            label="Cancel learning"
            onPress={enrollment.stopLearning}
          />
        )}
        {phase === 'recording' && (
          <IconButton
            icon="stop"
            tone="accent"
            label="Stop learning"
            onPress={() => enrollment.setOpenSheet('stopConfirmation')}
          />
        )}
        {phase === 'finished' && (
          <IconButton {...endButtonProps} label="Dismiss" onPress={enrollment.dismissResult} />
        )}
      </XStack>
      {phase === 'asking' && (
        <Button
          label="Choose what to save"
          onPress={() => enrollment.setOpenSheet('lengthQuestion')}
        />
      )}
      {learning.phase === 'finished' && <ResultActions learning={learning} />}
    </Card>
  );
}
