import type {
  Microphone,
  MicrophonePermission,
  PcmBuffer,
} from '@/features/listening/devices/microphone';

export interface FakeMicrophone extends Microphone {
  permission: MicrophonePermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: MicrophonePermission;
  /** While false, `open` rejects, as it does during a call. */
  isAvailable: boolean;
  openCount: number;
  settingsOpenCount: number;
  isOpen(): boolean;
  /** Delivers `buffer` to the open stream, if there is one. */
  emit(buffer: PcmBuffer): void;
}

export function createFakeMicrophone(permission: MicrophonePermission = 'granted'): FakeMicrophone {
  const listeners = new Set<(buffer: PcmBuffer) => void>();
  const microphone: FakeMicrophone = {
    permission,
    promptAnswer: 'granted',
    isAvailable: true,
    openCount: 0,
    settingsOpenCount: 0,
    isOpen: () => listeners.size > 0,
    emit: (buffer) => listeners.forEach((listener) => listener(buffer)),
    getPermission: async () => microphone.permission,
    async requestPermission() {
      if (microphone.permission === 'undetermined') microphone.permission = microphone.promptAnswer;
      return microphone.permission;
    },
    async openSystemSettings() {
      microphone.settingsOpenCount++;
    },
    async open(onBuffer) {
      if (!microphone.isAvailable) throw new Error('The microphone is held by another app');
      microphone.openCount++;
      listeners.add(onBuffer);
      return { close: () => listeners.delete(onBuffer) };
    },
  };
  return microphone;
}
