import type { CanvasKit, Image, RuntimeEffect, Shader, Surface } from 'canvaskit-wasm';

import { FRAME_TEXTURE, type Graphics, type PassInput, type Size } from './graphics';
import { createSurfacePool } from './surface-pool';

export interface CanvasKitGraphics extends Graphics {
  /** Returns `FRAME_TEXTURE` as an image, which the caller deletes. */
  snapshotFrame(): Image;
}

/** `createSurface` decides where textures live: in a WebGL context or, in Node, in memory. */
export function createCanvasKitGraphics(
  canvasKit: CanvasKit,
  createSurface: (size: Size) => Surface | null,
): CanvasKitGraphics {
  const effects = new Map<string, RuntimeEffect>();
  const surfaces = createSurfacePool(createSurface);

  function getEffect(shader: string): RuntimeEffect {
    let compilerMessage = '';
    const effect =
      effects.get(shader) ??
      canvasKit.RuntimeEffect.Make(shader, (message) => (compilerMessage = message));
    if (effect === null) throw new Error(`SkSL compilation failed: ${compilerMessage}`);
    effects.set(shader, effect);
    return effect;
  }

  function snapshotTexture(name: string): Image {
    return surfaces.getSurface(name).makeImageSnapshot();
  }

  function createInputShader({ texture, isCubic }: PassInput): Shader {
    const image = snapshotTexture(texture);
    const { Clamp } = canvasKit.TileMode;
    const matrix = canvasKit.Matrix.scaled(1 / image.width(), 1 / image.height());
    const { FilterMode, MipmapMode } = canvasKit;
    const shader = isCubic
      ? image.makeShaderCubic(Clamp, Clamp, 0, 0.5, matrix)
      : image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, matrix);
    image.delete();
    return shader;
  }

  return {
    drawPass({ shader, uniforms, inputs, output, size, opacity }) {
      const surface = surfaces.ensureSurface(output, size);
      const effect = getEffect(shader);
      const children = inputs.map(createInputShader);
      const passShader = effect.makeShaderWithChildren(uniforms, children);
      const paint = new canvasKit.Paint();
      paint.setShader(passShader);
      paint.setAlphaf(opacity);
      surface.getCanvas().drawPaint(paint);
      [paint, passShader, ...children].forEach((resource) => resource.delete());
    },
    uploadTexture(name, pixels, size) {
      surfaces
        .ensureSurface(name, size)
        .getCanvas()
        .writePixels(pixels, size.width, size.height, 0, 0);
    },
    deleteTexture: surfaces.deleteSurface,
    snapshotFrame: () => snapshotTexture(FRAME_TEXTURE),
    encodeFrame() {
      const image = snapshotTexture(FRAME_TEXTURE);
      const bytes = image.encodeToBytes();
      image.delete();
      if (bytes === null) throw new Error('PNG encoding of the frame failed');
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    dispose() {
      surfaces.dispose();
      effects.forEach((effect) => effect.delete());
      effects.clear();
    },
  };
}
