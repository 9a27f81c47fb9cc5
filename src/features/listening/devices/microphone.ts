export type MicrophonePermission = 'undetermined' | 'granted' | 'denied';

export interface PcmBuffer {
  /** Mono samples in [-1, 1]. */
  samples: Float32Array;
  sampleRate: number;
}

export interface MicrophoneStream {
  close(): void;
}

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system's prompt, unless the user has refused for good. */
  requestPermission(): Promise<MicrophonePermission>;
  /** Null on desktop, because a page cannot open the browser's settings. */
  openSystemSettings: (() => Promise<void>) | null;
  /**
   * Delivers about ten buffers a second, and rejects when no input can be opened. After a call
   * or a route change the buffers stop without an error.
   */
  open(onBuffer: (buffer: PcmBuffer) => void): Promise<MicrophoneStream>;
}
