import AsyncStorage from '@react-native-async-storage/async-storage';

import { unavailableBilling } from '@/features/billing/unavailable-billing';
import { deviceFileSharing } from '@/lib/device-file-sharing';
import { createDeviceHistoryStorage } from '@/features/history/storage/device-history-storage';
import { createDeviceAppPresence } from '@/features/listening/devices/device-app-presence';
import { createDeviceMicrophone } from '@/features/listening/devices/device-microphone';
import { createDeviceLoopMedia } from '@/features/loops/device-loop-media';
import { createDeviceExternalDisplay } from '@/features/tv-display/device-external-display';
import { createApiClient } from '@/lib/api/api-client';
import { systemClock } from '@/lib/clock';
import { createInstallIdGetter } from '@/lib/install-id';
import { deviceNetwork } from '@/lib/network';
import { secretStorage } from '@/lib/secret-storage';

import type { Services } from './services';

export function createServices(apiBaseUrl: string): Services {
  return {
    api: createApiClient(apiBaseUrl, createInstallIdGetter(secretStorage)),
    apiBaseUrl,
    appPresence: createDeviceAppPresence(),
    billing: unavailableBilling,
    clock: systemClock,
    fileSharing: deviceFileSharing,
    externalDisplay: createDeviceExternalDisplay(),
    historyStorage: createDeviceHistoryStorage(),
    keyValueStorage: AsyncStorage,
    loopMedia: createDeviceLoopMedia(),
    microphone: createDeviceMicrophone(),
    network: deviceNetwork,
  };
}
