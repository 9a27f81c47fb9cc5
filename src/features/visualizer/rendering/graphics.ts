export interface Size {
  width: number;
  height: number;
}

/** The texture that holds the finished frame. */
export const FRAME_TEXTURE = 'frame';

export interface PassInput {
  texture: string;
  isCubic: boolean;
}

/** One SkSL shader, run over every pixel of a texture. */
export interface Pass {
  shader: string;
  uniforms: number[];
  /** The shader's children in declaration order. It samples each with coordinates from 0 to 1. */
  inputs: PassInput[];
  /** Created on first use, and again when `size` changes. It must not be one of `inputs`. */
  output: string;
  size: Size;
  opacity: number;
}

/** Named RGBA textures in one GPU context. React Native Skia implements it on phones, CanvasKit on the web. */
export interface Graphics {
  drawPass(pass: Pass): void;
  uploadTexture(name: string, pixels: Uint8Array, size: Size): void;
  deleteTexture(name: string): void;
  /** Returns `FRAME_TEXTURE` as a PNG file in base64. */
  encodeFrame(): string;
  dispose(): void;
}
