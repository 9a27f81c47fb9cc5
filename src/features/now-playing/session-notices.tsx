import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { LearningBanner } from '@/features/enrollment/learning-banner';
import { useLearning } from '@/features/enrollment/use-learning';
import type { SessionStatus } from '@/features/listening/now-playing';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { useRuntime } from '@/runtime/runtime-context';

import { PermissionCard } from './permission-card';
import { StatusActions } from './status-actions';
import { getStatusText } from './status-text';

/** The other states need no more than the microphone bar's label while an album is shown. */
const NOTICE_ICONS: Partial<Record<SessionStatus, IconName>> = {
  sideEnded: 'sync-outline',
  notFound: 'help-circle-outline',
};

function StatusNotice(): ReactElement | null {
  const nowPlaying = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const { status, song } = nowPlaying;
  // After a learned side, the learning banner offers the next one.
  const isReplacedByBanner = useLearning().phase !== 'inactive' && status === 'sideEnded';
  if (song === null || isReplacedByBanner) return null;
  const icon = NOTICE_ICONS[status];
  if (icon === undefined) return null;
  return (
    <Notice icon={icon} {...getStatusText(nowPlaying, mode)}>
      <StatusActions />
    </Notice>
  );
}

export function SessionNotices(): ReactElement {
  const isTooQuiet = useStore(useRuntime().listening.levelStore, (level) => level.isTooQuiet);
  const hasAlbumLookupFailed = useNowPlaying((nowPlaying) => nowPlaying.hasAlbumLookupFailed);
  return (
    <>
      <PermissionCard />
      <LearningBanner />
      <StatusNotice />
      {isTooQuiet && (
        <Notice
          icon="volume-low-outline"
          title="Too quiet to hear"
          message="Turn the music up, or move this device closer."
        />
      )}
      {hasAlbumLookupFailed && (
        <Notice
          icon="cloud-offline-outline"
          title="The album didn’t load"
          message="Gatefold tries again every 30 seconds."
        />
      )}
    </>
  );
}
