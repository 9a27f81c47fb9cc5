import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { VISUAL_STYLES, type VisualStyle } from '@/features/settings/settings-schema';

import { openOffscreenGraphics } from './rendering/open-offscreen-graphics';
import { renderPreview } from './rendering/render-preview';
import { useShaderColors } from './use-shader-colors';

export const PREVIEW_SIZE = { width: 400, height: 280 };

/** PNG data URIs. */
type StylePreviews = Partial<Record<VisualStyle, string>>;

async function renderStylePreviews(colors: number[], signal: AbortSignal): Promise<StylePreviews> {
  const graphics = await openOffscreenGraphics();
  const previews: StylePreviews = {};
  try {
    for (const style of VISUAL_STYLES) {
      // Lets touches and microphone buffers through between stills.
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal.aborted) break;
      renderPreview(graphics, style, colors, PREVIEW_SIZE);
      previews[style] = `data:image/png;base64,${graphics.encodeFrame()}`;
    }
    return previews;
  } finally {
    graphics.dispose();
  }
}

/** A still of each style in the playing album's colours, drawn once a palette while `isEnabled`. */
export function useStylePreviews(isEnabled: boolean): UseQueryResult<StylePreviews> {
  const colors = useShaderColors();
  return useQuery({
    queryKey: ['style-previews', colors],
    queryFn: ({ signal }) => renderStylePreviews(colors, signal),
    enabled: isEnabled,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
