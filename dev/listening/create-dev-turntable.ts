import type { Microphone } from '@/features/listening/devices/microphone';
import type { Services } from '@/runtime/services';

import { createFixtureLibrary, type FixtureLibrary } from './fixture-library';
import { createFixtureMicrophone } from './fixture-microphone';
import { createFixturePlayer, type FixturePlayer } from './fixture-player';
import { createRecognizerSwitch, type RecognizerSwitch } from './recognizer-switch';

export interface DevTurntable {
  /** Replaces the device's microphone in the app's services. */
  microphone: Microphone;
  library: FixtureLibrary;
  player: FixturePlayer;
  recognizerSwitch: RecognizerSwitch;
}

export function createDevTurntable(
  services: Pick<Services, 'api' | 'apiBaseUrl' | 'clock' | 'microphone'>,
): DevTurntable {
  const library = createFixtureLibrary(services.apiBaseUrl);
  const player = createFixturePlayer(library, services.clock);
  return {
    microphone: createFixtureMicrophone(services.microphone, player),
    library,
    player,
    recognizerSwitch: createRecognizerSwitch(services.api, library, player),
  };
}
