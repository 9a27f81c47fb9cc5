import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { LinerNotes } from '@/lib/api/api-types';

import { getNotesSections } from './notes-sections';

const MISSING_SOURCE_MESSAGES = {
  discogs: 'Credits and pressing details didn’t load from Discogs.',
  wikipedia: 'The stories didn’t load from Wikipedia.',
};

interface NotesNoticesProps {
  notes: LinerNotes;
  savedAtMs: number | null;
  onRetry(): void;
}

/** Says when the notes are a saved copy, incomplete or bare. */
export function NotesNotices({
  notes,
  savedAtMs,
  onRetry,
}: NotesNoticesProps): ReactElement | null {
  if (savedAtMs !== null) {
    return (
      <Notice
        icon="download-outline"
        title={`Saved on this device on ${format(savedAtMs, 'd MMMM yyyy')}`}
      />
    );
  }
  if (notes.unavailableSources.length > 0) {
    const message = notes.unavailableSources
      .map((source) => MISSING_SOURCE_MESSAGES[source])
      .join(' ');
    return (
      <Notice icon="cloud-offline-outline" title="Some notes are missing" message={message}>
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </Notice>
    );
  }
  if (getNotesSections(notes).every((section) => section === 'Songs')) {
    return (
      <Notice
        icon="reader-outline"
        title="No credits or stories"
        message="Gatefold found nothing written about this album."
      />
    );
  }
  return null;
}
