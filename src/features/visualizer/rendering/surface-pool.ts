import type { Size } from './graphics';

/** What the surfaces of CanvasKit and of React Native Skia have in common. */
interface PooledSurface {
  width(): number;
  height(): number;
  dispose(): void;
}

/** The surfaces behind the named textures of a `Graphics`. */
export interface SurfacePool<Surface> {
  /** Creates the surface on first use, and again when `size` changes. */
  ensureSurface(name: string, size: Size): Surface;
  getSurface(name: string): Surface;
  deleteSurface(name: string): void;
  dispose(): void;
}

export function createSurfacePool<Surface extends PooledSurface>(
  createSurface: (size: Size) => Surface | null,
): SurfacePool<Surface> {
  'worklet';
  const surfaces = new Map<string, Surface>();

  function deleteSurface(name: string): void {
    surfaces.get(name)?.dispose();
    surfaces.delete(name);
  }

  return {
    ensureSurface(name, size) {
      const existing = surfaces.get(name);
      if (existing?.width() === size.width && existing.height() === size.height) return existing;
      deleteSurface(name);
      const surface = createSurface(size);
      if (surface === null) throw new Error(`Cannot create a ${size.width}x${size.height} surface`);
      surfaces.set(name, surface);
      return surface;
    },
    getSurface(name) {
      const surface = surfaces.get(name);
      if (surface === undefined) throw new Error(`Texture "${name}" has not been drawn`);
      return surface;
    },
    deleteSurface,
    dispose: () => Array.from(surfaces.keys()).forEach(deleteSurface),
  };
}
