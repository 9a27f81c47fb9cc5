import type { CanvasKit } from 'canvaskit-wasm';

/** `setup-skia-web` copies this file into the public directory. */
const WASM_URL = '/canvaskit.wasm';

let loading: Promise<CanvasKit> | null = null;

async function instantiateCanvasKit(): Promise<CanvasKit> {
  try {
    const { default: initializeCanvasKit } = await import('canvaskit-wasm/full');
    return await initializeCanvasKit({ locateFile: () => WASM_URL });
  } catch (error) {
    loading = null;
    throw error;
  }
}

/** Loads CanvasKit's 8 MB once a window, on first use. A call after a failure tries again. */
export function loadCanvasKit(): Promise<CanvasKit> {
  loading ??= instantiateCanvasKit();
  return loading;
}
