import { useNowPlaying } from '@/features/listening/use-now-playing';

import { deriveShaderColors } from './rendering/palette';

export function useShaderColors(): number[] {
  return deriveShaderColors(useNowPlaying(({ album }) => album?.palette ?? null));
}
