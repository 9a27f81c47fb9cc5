import type { CanvasKit } from 'canvaskit-wasm';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { useRuntime } from '@/runtime/runtime-context';

import { SILENT_SNAPSHOT, type AudioSnapshot } from './analysis/audio-snapshot';
import { attachWebCanvas, type WebCanvas } from './rendering/attach-web-canvas';
import { loadCanvasKit } from './rendering/load-canvaskit';
import type { VisualizerSurfaceProps } from './visualizer-surface-props';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

export function VisualizerSurface({
  scene,
  isRunning,
  onError,
}: VisualizerSurfaceProps): ReactElement {
  const { audioAnalysis } = useRuntime();
  const [canvasKit, setCanvasKit] = useState<CanvasKit | null>(null);
  const containerRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<WebCanvas | null>(null);

  const reportError = useEffectEvent((error: unknown) => onError(String(error)));

  const drawFrame = useEffectEvent((timestampMs: number, audio: AudioSnapshot) => {
    if (canvasKit === null || containerRef.current === null) return;
    if (canvasRef.current?.isContextLost()) {
      canvasRef.current.detach();
      canvasRef.current = null;
    }
    if (canvasRef.current === null) {
      canvasRef.current = attachWebCanvas(canvasKit, containerRef.current, scene);
    }
    canvasRef.current.drawNextFrame(timestampMs, scene, audio);
  });

  useEffect(() => {
    loadCanvasKit().then(setCanvasKit, (error) => reportError(error));
    return () => {
      canvasRef.current?.detach();
      canvasRef.current = null;
    };
  }, []);

  useEffect(() => {
    if (!isRunning) return;
    let audio = SILENT_SNAPSHOT;
    const unsubscribe = audioAnalysis.subscribe((snapshot) => (audio = snapshot));
    let requestId = requestAnimationFrame(handleFrame);

    function handleFrame(timestampMs: number): void {
      try {
        drawFrame(timestampMs, audio);
        requestId = requestAnimationFrame(handleFrame);
      } catch (error) {
        reportError(error);
      }
    }

    return () => {
      cancelAnimationFrame(requestId);
      unsubscribe();
    };
  }, [isRunning, audioAnalysis]);

  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}
