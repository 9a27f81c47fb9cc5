import type { Microphone } from '@/features/listening/devices/microphone';

import type { FixturePlayer } from './fixture-player';

/** A microphone that hears `player` or the device, whichever the player's `source` selects. */
export function createFixtureMicrophone(device: Microphone, player: FixturePlayer): Microphone {
  const isHearingFixtures = (): boolean => player.store.getState().source === 'fixtures';

  return {
    getPermission: async () => (isHearingFixtures() ? 'granted' : device.getPermission()),
    requestPermission: async () => (isHearingFixtures() ? 'granted' : device.requestPermission()),
    openSystemSettings: device.openSystemSettings,

    // After a switch back to the device no buffers arrive, so the app reopens the stream.
    async open(onBuffer) {
      const deviceStream = isHearingFixtures()
        ? null
        : await device.open((buffer) => {
            if (!isHearingFixtures()) onBuffer(buffer);
          });
      const unsubscribe = player.subscribeToAudio(onBuffer);
      return {
        close() {
          unsubscribe();
          deviceStream?.close();
        },
      };
    },
  };
}
