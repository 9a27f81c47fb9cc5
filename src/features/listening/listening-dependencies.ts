import type { AlbumLibrary } from '@/features/albums/create-album-library';
import type { Quota } from '@/features/billing/create-quota';
import type { History } from '@/features/history/create-history';
import type { Settings } from '@/features/settings/create-settings';
import type { ApiClient } from '@/lib/api/api-client';
import type { Clock } from '@/lib/clock';
import type { Network } from '@/lib/network';

import type { AppPresence } from './devices/app-presence';
import type { Microphone } from './devices/microphone';

export interface ListeningDependencies {
  services: {
    api: ApiClient;
    appPresence: AppPresence;
    clock: Clock;
    microphone: Microphone;
    network: Network;
  };
  settings: Settings;
  albums: Pick<AlbumLibrary, 'loadAlbum' | 'chooseCandidate'>;
  quota: Pick<Quota, 'claimRecord' | 'moveRecordUse' | 'subscribe'>;
  history: Pick<History, 'recordPlay' | 'correctPlay' | 'retractPlay'>;
}
