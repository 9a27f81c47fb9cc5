import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { RecoveryCodeSheet } from '@/features/sync/devices/recovery-code-sheet';
import { useRuntime } from '@/runtime/runtime-context';

import { LengthQuestion } from './length-question';

/** Mounted at the root, so that a sheet stays open while Now Playing changes its layout. */
export function EnrollmentSheets(): ReactElement {
  const { enrollment } = useRuntime();
  const { learning, openSheet } = useStore(enrollment.store);
  const closeSheet = (): void => enrollment.setOpenSheet(null);
  return (
    <>
      {learning.phase === 'asking' && (
        <Sheet
          title={`Was that all of side ${learning.side.label}?`}
          isOpen={openSheet === 'lengthQuestion'}
          onClose={closeSheet}
        >
          <LengthQuestion question={learning} />
        </Sheet>
      )}
      <ConfirmSheet
        title="Stop learning?"
        message="Tracks that have played to their end are kept. To learn the rest, you play the side again from the start."
        confirmLabel="Stop and keep finished tracks"
        isOpen={openSheet === 'stopConfirmation'}
        onConfirm={enrollment.stopLearning}
        onClose={closeSheet}
      />
      <RecoveryCodeSheet isOpen={openSheet === 'recoveryCode'} onClose={closeSheet} />
    </>
  );
}
