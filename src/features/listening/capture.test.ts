import { createFakeMicrophone } from '@test/listening/fake-microphone';

import { createCapture, type Capture } from './capture';

const BUFFER = { samples: new Float32Array(800), sampleRate: 8000 };

let capture: Capture;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => capture.stop());

async function startCapture(microphone = createFakeMicrophone()) {
  capture = createCapture(microphone, () => {});
  capture.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  return microphone;
}

describe('createCapture', () => {
  it('keeps one stream while buffers arrive', async () => {
    const microphone = await startCapture();
    for (let step = 0; step < 100; step++) {
      microphone.emit(BUFFER);
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(microphone.openCount).toBe(1);
  });

  it('reopens the stream when buffers stop after a route change', async () => {
    const microphone = await startCapture();
    await jest.advanceTimersByTimeAsync(3000);
    expect(microphone.openCount).toBe(2);
  });

  it('is unavailable during a call and recovers after it', async () => {
    const microphone = await startCapture();
    microphone.isAvailable = false;
    await jest.advanceTimersByTimeAsync(60_000);
    expect(capture.store.getState()).toEqual({ access: 'unavailable', isCapturing: false });
    microphone.isAvailable = true;
    await jest.advanceTimersByTimeAsync(1000);
    expect(capture.store.getState()).toEqual({ access: 'granted', isCapturing: true });
  });

  it('reports access that was revoked while listening', async () => {
    const microphone = await startCapture();
    microphone.permission = 'denied';
    await jest.advanceTimersByTimeAsync(3000);
    expect(capture.store.getState()).toEqual({ access: 'denied', isCapturing: false });
  });

  it('opens the stream when access is granted in the system settings', async () => {
    const microphone = await startCapture(createFakeMicrophone('denied'));
    microphone.permission = 'granted';
    await jest.advanceTimersByTimeAsync(1000);
    expect(microphone.isOpen()).toBe(true);
  });

  it('shows no prompt until access is requested', async () => {
    const microphone = await startCapture(createFakeMicrophone('undetermined'));
    expect(microphone.permission).toBe('undetermined');
    await capture.requestAccess();
    expect(microphone.isOpen()).toBe(true);
  });

  it('closes a stream that finishes opening after it was disabled', async () => {
    const microphone = createFakeMicrophone();
    const { open } = microphone;
    microphone.open = (onBuffer) => {
      capture.setEnabled(false);
      return open(onBuffer);
    };
    await startCapture(microphone);
    expect(microphone.openCount).toBe(1);
    expect(microphone.isOpen()).toBe(false);
  });
});
