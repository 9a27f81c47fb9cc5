import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { useRuntime } from '@/runtime/runtime-context';

import { useTvDisplay } from './use-tv-display';

export function ShowOnTvAction({ isRound }: { isRound?: boolean }): ReactElement {
  const { tvDisplay } = useRuntime();
  const isPresenting = useTvDisplay((state) => state.isPresenting);
  return (
    <ActionButton
      icon={isPresenting ? 'tv' : 'tv-outline'}
      label={isPresenting ? 'Stop TV' : 'Show on TV'}
      isActive={isPresenting}
      isRound={isRound}
      onPress={tvDisplay.toggle}
    />
  );
}
