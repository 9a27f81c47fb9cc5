import { requireExternalDisplayModule } from '../../../modules/external-display';

import { TV_ROOT_NAME, type ExternalDisplay } from './external-display';

export function createDeviceExternalDisplay(): ExternalDisplay {
  const nativeModule = requireExternalDisplayModule();
  return {
    subscribe(listener) {
      const subscription = nativeModule.addListener('onConnectionChange', ({ isConnected }) =>
        listener(isConnected ? 'connected' : 'disconnected'),
      );
      void nativeModule.startScreenDiscovery();
      return () => subscription.remove();
    },
    present: async () => ((await nativeModule.present(TV_ROOT_NAME)) ? 'presented' : 'noScreen'),
    dismiss: () => nativeModule.dismiss(),
  };
}
