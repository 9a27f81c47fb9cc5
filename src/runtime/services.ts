import type { Billing } from '@/features/billing/billing';
import type { FileSharing } from '@/lib/file-sharing';
import type { HistoryStorage } from '@/features/history/storage/history-storage';
import type { AppPresence } from '@/features/listening/devices/app-presence';
import type { Microphone } from '@/features/listening/devices/microphone';
import type { LoopMedia } from '@/features/loops/loop-media';
import type { ExternalDisplay } from '@/features/tv-display/external-display';
import type { ApiClient } from '@/lib/api/api-client';
import type { Clock } from '@/lib/clock';
import type { Network } from '@/lib/network';
import type { KeyValueStorage } from '@/lib/persisted-store';

/** Everything outside the app's own logic. The dev entry and tests replace some with stand-ins. */
export interface Services {
  api: ApiClient;
  apiBaseUrl: string;
  appPresence: AppPresence;
  billing: Billing;
  clock: Clock;
  fileSharing: FileSharing;
  externalDisplay: ExternalDisplay;
  historyStorage: HistoryStorage;
  keyValueStorage: KeyValueStorage;
  loopMedia: LoopMedia;
  microphone: Microphone;
  network: Network;
}
