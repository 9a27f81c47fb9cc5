import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';

import { FRAME_TEXTURE, type Graphics, type PassInput } from './graphics';
import { createSurfacePool } from './surface-pool';

const BYTES_PER_PIXEL = 4;

export interface SkiaGraphics extends Graphics {
  /** Returns `FRAME_TEXTURE`. It is the same image on every call, with its texture replaced. */
  presentFrame(): SkImage;
}

/**
 * Each thread has its own GPU context, so create, use and dispose the result on one thread.
 * Skia's views draw on the UI thread and can show only textures that were made there.
 */
export function createSkiaGraphics(): SkiaGraphics {
  'worklet';
  const effects = new Map<string, SkRuntimeEffect>();
  const surfaces = createSurfacePool(({ width, height }) =>
    Skia.Surface.MakeOffscreen(width, height),
  );
  let presentedImage: SkImage | undefined;

  function getEffect(shader: string): SkRuntimeEffect {
    const effect = effects.get(shader) ?? Skia.RuntimeEffect.Make(shader);
    if (effect === null) throw new Error('SkSL compilation failed');
    effects.set(shader, effect);
    return effect;
  }

  function createInputShader({ texture, isCubic }: PassInput): SkShader {
    const image = surfaces.getSurface(texture).makeImageSnapshot();
    const { Clamp } = TileMode;
    const matrix = Skia.Matrix([1 / image.width(), 0, 0, 0, 1 / image.height(), 0, 0, 0, 1]);
    const shader = isCubic
      ? image.makeShaderCubic(Clamp, Clamp, 0, 0.5, matrix)
      : image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, matrix);
    image.dispose();
    return shader;
  }

  return {
    drawPass({ shader, uniforms, inputs, output, size, opacity }) {
      const surface = surfaces.ensureSurface(output, size);
      const effect = getEffect(shader);
      const children = inputs.map(createInputShader);
      const passShader = effect.makeShaderWithChildren(uniforms, children);
      const paint = Skia.Paint();
      paint.setShader(passShader);
      paint.setAlphaf(opacity);
      surface.getCanvas().drawPaint(paint);
      // Left to the garbage collector, each shader would keep a whole texture alive.
      [paint, passShader, ...children].forEach((resource) => resource.dispose());
    },
    uploadTexture(name, pixels, size) {
      const data = Skia.Data.fromBytes(pixels);
      const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
      const image = Skia.Image.MakeImage(info, data, BYTES_PER_PIXEL * size.width);
      if (image === null) throw new Error(`Cannot create a ${size.width}x${size.height} image`);
      surfaces.ensureSurface(name, size).getCanvas().drawImage(image, 0, 0);
      image.dispose();
      data.dispose();
    },
    deleteTexture: surfaces.deleteSurface,
    presentFrame() {
      const surface = surfaces.getSurface(FRAME_TEXTURE);
      surface.flush();
      presentedImage = surface.makeImageSnapshot(undefined, presentedImage);
      return presentedImage;
    },
    encodeFrame() {
      const surface = surfaces.getSurface(FRAME_TEXTURE);
      surface.flush();
      const image = surface.makeImageSnapshot();
      const base64 = image.encodeToBase64();
      image.dispose();
      return base64;
    },
    // `presentedImage` is left to the garbage collector, since a view may still be drawing it.
    dispose() {
      surfaces.dispose();
      effects.forEach((effect) => effect.dispose());
      effects.clear();
    },
  };
}
