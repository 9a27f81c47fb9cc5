import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStreamBuffer,
  type PermissionResponse,
} from 'expo-audio';
import { Linking } from 'react-native';

import type { Microphone, MicrophonePermission, PcmBuffer } from './microphone';

/** The rate of phone hardware. On iOS a lower rate would also apply to other apps' playback. */
const REQUESTED_SAMPLE_RATE = 48_000;

function toPermission({ granted, status }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  return status === 'denied' ? 'denied' : 'undetermined';
}

/** The stream falls back to the hardware's channel count when iOS cannot convert the format. */
function toPcmBuffer({ data, sampleRate, channels }: AudioStreamBuffer): PcmBuffer {
  const interleaved = new Float32Array(data);
  const samples =
    channels === 1 ? interleaved : interleaved.filter((_, index) => index % channels === 0);
  return { samples, sampleRate };
}

export function createDeviceMicrophone(): Microphone {
  return {
    getPermission: async () => toPermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => toPermission(await requestRecordingPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),

    async open(onBuffer) {
      // eslint-disable-next-line import/namespace -- The rule takes the native module for a namespace.
      const stream = new AudioModule.AudioStream({
        sampleRate: REQUESTED_SAMPLE_RATE,
        channels: 1,
        encoding: 'float32',
      });
      const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
        onBuffer(toPcmBuffer(buffer)),
      );

      function close(): void {
        subscription.remove();
        stream.stop();
        stream.release();
      }

      try {
        await stream.start();
      } catch (error) {
        close();
        throw error;
      }
      return { close };
    },
  };
}
