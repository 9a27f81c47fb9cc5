import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { AlbumReference } from '@/features/albums/album-reference';
import { LinerNotesContent } from '@/features/liner-notes/liner-notes-content';
import { useLinerNotes } from '@/features/liner-notes/use-liner-notes';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { ScaleContext } from '@/hooks/use-scale';

import { FadeInView } from './fade-in-view';
import { RemoteScrollView } from './remote-scroll-view';
import { useTvMetrics } from './tv-metrics';
import { TvStatusPill } from './tv-status-pill';
import { TvText } from './tv-text';
import { TV_TEXT_VARIANTS } from './tv-theme';

const SIDEBAR_UNITS = 42;
const MAX_COLUMN_UNITS = 112;
/** Scales the device's smallest text in the notes to the TV's smallest. */
const SCALE_PER_UNIT = TV_TEXT_VARIANTS.overline.size / TEXT_VARIANTS.overline.fontSize;
const STATUS_MESSAGES = {
  loading: 'Opening the liner notes…',
  offline: 'Notes unavailable offline',
  failed: 'The liner notes couldn’t be loaded',
};

function NowPlayingSidebar(): ReactElement | null {
  const { unit } = useTvMetrics();
  const song = useNowPlaying((nowPlaying) => nowPlaying.song);
  const artUrl = useNowPlaying((nowPlaying) => nowPlaying.album?.artUrl ?? null);
  if (song === null) return null;
  return (
    <View style={[styles.sidebar, { width: SIDEBAR_UNITS * unit, gap: 2.6 * unit }]}>
      <TvStatusPill />
      <Artwork artUrl={artUrl} size={SIDEBAR_UNITS * unit} radius={1.6 * unit} isAnimated />
      <View style={styles.song}>
        <TvText variant="compactTitle" numberOfLines={3}>
          {song.title}
        </TvText>
        <TvText tone="secondaryText" numberOfLines={2}>
          {song.artist}
        </TvText>
      </View>
    </View>
  );
}

/** The notes that are open on the remote, beside the song that is playing. */
export function TvLinerNotes({ album }: { album: AlbumReference }): ReactElement {
  const { unit, marginX, isPortrait } = useTvMetrics();
  const result = useLinerNotes(album);
  return (
    <FadeInView style={[styles.screen, { paddingHorizontal: marginX, gap: 8 * unit }]}>
      {!isPortrait && <NowPlayingSidebar />}
      <View style={[styles.column, { maxWidth: MAX_COLUMN_UNITS * unit }]}>
        {result.status === 'loaded' ? (
          <RemoteScrollView>
            <ScaleContext value={SCALE_PER_UNIT * unit}>
              <LinerNotesContent notes={result.notes} />
            </ScaleContext>
          </RemoteScrollView>
        ) : (
          <TvText variant="headline" numberOfLines={2} style={styles.message}>
            {STATUS_MESSAGES[result.status]}
          </TvText>
        )}
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', justifyContent: 'center', pointerEvents: 'none' },
  sidebar: { justifyContent: 'center', alignItems: 'flex-start' },
  song: { alignSelf: 'stretch' },
  column: { flex: 1, justifyContent: 'center' },
  message: { textAlign: 'center' },
});
