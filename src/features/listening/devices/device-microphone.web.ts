import type { Microphone, MicrophonePermission, MicrophoneStream, PcmBuffer } from './microphone';

/** Voice processing treats music as noise and lowers it by about 20 dB. */
const CONSTRAINTS: MediaStreamConstraints = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

const PROCESSOR_NAME = 'pcm-capture';

/** Runs on the audio thread, and joins its 128-sample blocks into buffers of about 100 ms. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = new Float32Array(128 * Math.round(sampleRate / 1280));
  filledCount = 0;

  process([[block]]) {
    if (block === undefined) return true;
    this.samples.set(block, this.filledCount);
    this.filledCount += block.length;
    if (this.filledCount === this.samples.length) {
      this.port.postMessage(this.samples);
      this.filledCount = 0;
    }
    return true;
  }
});`;

function stopTracks(mediaStream: MediaStream): void {
  mediaStream.getTracks().forEach((track) => track.stop());
}

async function createCaptureNode(context: AudioContext): Promise<AudioWorkletNode> {
  const url = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  try {
    await context.audioWorklet.addModule(url);
  } finally {
    URL.revokeObjectURL(url);
  }
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
}

async function openStream(onBuffer: (buffer: PcmBuffer) => void): Promise<MicrophoneStream> {
  const mediaStream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  // Created after getUserMedia: a page that captures may start audio without a user gesture.
  const context = new AudioContext({ latencyHint: 'playback' });

  function close(): void {
    stopTracks(mediaStream);
    void context.close();
  }

  try {
    const node = await createCaptureNode(context);
    node.port.onmessage = ({ data }: MessageEvent<Float32Array>): void => {
      // An unplugged or revoked input keeps delivering zeros, which would hide the loss.
      if (mediaStream.active) onBuffer({ samples: data, sampleRate: context.sampleRate });
    };
    context.createMediaStreamSource(mediaStream).connect(node);
  } catch (error) {
    close();
    throw error;
  }
  return { close };
}

async function queryPermissionState(): Promise<PermissionState> {
  try {
    return (await navigator.permissions.query({ name: 'microphone' })).state;
  } catch (error) {
    // A browser that does not know the permission's name throws a TypeError.
    if (error instanceof TypeError) return 'prompt';
    throw error;
  }
}

export function createDeviceMicrophone(): Microphone {
  // Safari and Firefox report 'prompt' again after an answer that holds for this page only.
  let lastAnswer: MicrophonePermission = 'undetermined';

  return {
    async getPermission() {
      const state = await queryPermissionState();
      if (state === 'prompt') return lastAnswer;
      lastAnswer = 'undetermined';
      return state;
    },

    async requestPermission() {
      try {
        stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
        lastAnswer = 'granted';
      } catch (error) {
        // Any other error means a missing or busy input, which `open` reports.
        const isRefusal = error instanceof DOMException && error.name === 'NotAllowedError';
        lastAnswer = isRefusal ? 'denied' : 'granted';
      }
      return lastAnswer;
    },

    openSystemSettings: null,
    open: openStream,
  };
}
