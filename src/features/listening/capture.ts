import { createStore, type StoreApi } from 'zustand';

import type { Microphone, MicrophoneStream, PcmBuffer } from './devices/microphone';
import type { MicrophoneAccess } from './listening';

const CHECK_INTERVAL_MS = 1000;
/** Counted in checks, not in time, so that a blocked JavaScript thread does not look like a stall. */
const STALLED_CHECK_COUNT = 3;

export interface CaptureState {
  access: MicrophoneAccess;
  isCapturing: boolean;
}

export interface Capture {
  store: StoreApi<CaptureState>;
  /** While enabled, keeps a stream open whenever access and the hardware allow it. */
  setEnabled(isEnabled: boolean): void;
  requestAccess(): Promise<void>;
  stop(): void;
}

/** Owns the microphone stream, and reopens it after a call, a route change or restored access. */
export function createCapture(
  microphone: Microphone,
  onBuffer: (buffer: PcmBuffer) => void,
): Capture {
  const store = createStore<CaptureState>(() => ({ access: 'undetermined', isCapturing: false }));
  let stream: MicrophoneStream | null = null;
  let isEnabled = false;
  let isConnecting = false;
  let emptyCheckCount = 0;

  function update(changes: Partial<CaptureState>): void {
    const current = store.getState();
    const { access, isCapturing } = { ...current, ...changes };
    if (access !== current.access || isCapturing !== current.isCapturing) store.setState(changes);
  }

  function handleBuffer(buffer: PcmBuffer): void {
    if (stream === null) return;
    emptyCheckCount = 0;
    onBuffer(buffer);
  }

  function closeStream(): void {
    stream?.close();
    stream = null;
    update({ isCapturing: false });
  }

  async function openStream(): Promise<void> {
    const permission = await microphone.getPermission();
    if (permission !== 'granted' || !isEnabled) return update({ access: permission });
    // While retries fail, 'unavailable' stays instead of flickering.
    if (store.getState().access !== 'unavailable') update({ access: 'granted' });
    const openedStream = await microphone.open(handleBuffer);
    if (!isEnabled) return openedStream.close();
    stream = openedStream;
    emptyCheckCount = 0;
    update({ access: 'granted', isCapturing: true });
  }

  function reportUnavailable(error: unknown): void {
    if (store.getState().access !== 'unavailable') console.warn('Microphone unavailable', error);
    update({ access: 'unavailable' });
  }

  async function connect(): Promise<void> {
    if (isConnecting || stream !== null) return;
    isConnecting = true;
    try {
      await openStream();
    } catch (error) {
      reportUnavailable(error);
    } finally {
      isConnecting = false;
    }
  }

  function checkStream(): void {
    if (!isEnabled) return;
    if (stream !== null && ++emptyCheckCount >= STALLED_CHECK_COUNT) closeStream();
    void connect();
  }

  function setEnabled(value: boolean): void {
    if (value === isEnabled) return;
    isEnabled = value;
    if (isEnabled) void connect();
    else closeStream();
  }

  const timer = setInterval(checkStream, CHECK_INTERVAL_MS);
  void connect();

  return {
    store,
    setEnabled,
    async requestAccess() {
      try {
        update({ access: await microphone.requestPermission() });
      } catch (error) {
        return reportUnavailable(error);
      }
      await connect();
    },
    stop() {
      clearInterval(timer);
      setEnabled(false);
    },
  };
}
