import type { VisualStyle } from '@/features/settings/settings-schema';

import type { Simulation } from '../styles/style-program';
import { STYLE_PROGRAMS } from '../styles/style-programs';
import { FRAME_TEXTURE, type Graphics, type Size } from './graphics';
import { fitToPixelCount } from './render-scale';

export const AUDIO_TEXTURE = 'audio';

const AUDIO_INPUT = { texture: AUDIO_TEXTURE, isCubic: false };
const STEP_INDEX_PERIOD = 1024;
const MAX_STATE_PIXEL_COUNT = 2_080_000;
/** All warm-up steps run within one frame, so they are kept small. Later steps add the detail. */
const MAX_WARM_UP_PIXEL_COUNT = 160_000;

/** One style on screen. There are two during a cross-fade. */
export interface Layer {
  style: VisualStyle;
  /** The number of simulation steps so far. */
  stepCount: number;
}

export interface LayerFrame {
  size: Size;
  /** The uniforms that all passes of a frame share, from `time` on. */
  sharedUniforms: number[];
}

/** A step reads one of two textures and writes the other. */
function getStateTexture(style: VisualStyle, stepCount: number): string {
  'worklet';
  return `${style}:${stepCount % 2}`;
}

function getUniforms(size: Size, layer: Layer, frame: LayerFrame): number[] {
  'worklet';
  return [size.width, size.height, layer.stepCount % STEP_INDEX_PERIOD, ...frame.sharedUniforms];
}

function stepSimulation(
  graphics: Graphics,
  layer: Layer,
  simulation: Simulation,
  frame: LayerFrame,
): void {
  'worklet';
  const side = Math.round(Math.sqrt(frame.size.width * frame.size.height));
  const shape = simulation.isSquare ? { width: side, height: side } : frame.size;
  const isWarmingUp = layer.stepCount < simulation.warmUpStepCount;
  const size = fitToPixelCount(
    shape,
    isWarmingUp ? MAX_WARM_UP_PIXEL_COUNT : MAX_STATE_PIXEL_COUNT,
  );
  const previousState = {
    texture: getStateTexture(layer.style, layer.stepCount),
    isCubic: simulation.isCubic,
  };
  const isFirstStep = layer.stepCount === 0;
  graphics.drawPass({
    shader: isFirstStep ? simulation.initialShader : simulation.stepShader,
    uniforms: getUniforms(size, layer, frame),
    inputs: isFirstStep ? [AUDIO_INPUT] : [AUDIO_INPUT, previousState],
    output: getStateTexture(layer.style, layer.stepCount + 1),
    size,
    opacity: 1,
  });
  layer.stepCount++;
}

export function drawLayer(
  graphics: Graphics,
  layer: Layer,
  frame: LayerFrame,
  opacity: number,
): void {
  'worklet';
  const { displayShader, simulation } = STYLE_PROGRAMS[layer.style];
  const inputs = [AUDIO_INPUT];
  if (simulation !== null) {
    do {
      stepSimulation(graphics, layer, simulation, frame);
    } while (layer.stepCount < simulation.warmUpStepCount);
    inputs.push({ texture: getStateTexture(layer.style, layer.stepCount), isCubic: false });
  }
  graphics.drawPass({
    shader: displayShader,
    uniforms: getUniforms(frame.size, layer, frame),
    inputs,
    output: FRAME_TEXTURE,
    size: frame.size,
    opacity,
  });
}

export function deleteLayer(graphics: Graphics, { style }: Layer): void {
  'worklet';
  graphics.deleteTexture(getStateTexture(style, 0));
  graphics.deleteTexture(getStateTexture(style, 1));
}
