import type { ReactElement, ReactNode } from 'react';

import { ColorsContext, useColors } from '@/hooks/use-colors';
import type { Album } from '@/lib/api/api-types';
import { deriveColors } from '@/lib/derive-colors';

interface AlbumColorsProviderProps {
  /** While it is undefined, the playing album's colours apply. */
  album: Pick<Album, 'artUrl' | 'palette'> | undefined;
  children: ReactNode;
}

/** Tints a screen with the album that it shows, which need not be the one that is playing. */
export function AlbumColorsProvider({ album, children }: AlbumColorsProviderProps): ReactElement {
  const appColors = useColors();
  const colors = album
    ? deriveColors(album.artUrl ? album.palette : null, appColors.scheme)
    : appColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
