import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlbumReference } from '@/features/albums/album-reference';
import { createCreditLines, getTrackCredits } from '@/features/liner-notes/credit-lines';
import { useLinerNotes } from '@/features/liner-notes/use-liner-notes';

import { FadeInView } from './fade-in-view';
import { useTvMetrics } from './tv-metrics';
import { TvText } from './tv-text';
import { TV_COLORS, TV_TEXT_VARIANTS } from './tv-theme';

const PAGE_DURATION_MS = 7000;
const PAGE_SIZE = 2;
const ROLE_LINE_COUNT = 2;

interface TvCreditsProps {
  album: AlbumReference;
  trackPosition: number;
}

/** The people on the track, a page at a time. */
export function TvCredits({ album, trackPosition }: TvCreditsProps): ReactElement | null {
  const { unit } = useTvMetrics();
  const result = useLinerNotes(album);
  const [turnCount, setTurnCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTurnCount((count) => count + 1), PAGE_DURATION_MS);
    return () => clearInterval(timer);
  }, []);

  if (result.status !== 'loaded') return null;
  // The short forms, because each person gets half the column.
  const trackCredits = getTrackCredits(result.notes.credits, trackPosition).map((credit) => ({
    ...credit,
    creditedAs: null,
    role: credit.instrument ?? credit.role,
  }));
  const credits = createCreditLines(trackCredits, { hasTrackLabels: false });
  if (credits.length === 0) return null;
  const startIndex = (turnCount % Math.ceil(credits.length / PAGE_SIZE)) * PAGE_SIZE;
  // Fixed, so that the column does not move when the page turns.
  const rolesHeight = ROLE_LINE_COUNT * TV_TEXT_VARIANTS.caption.lineHeight * unit;

  return (
    <View
      testID="tv-credits"
      style={{
        borderTopWidth: 0.15 * unit,
        borderColor: TV_COLORS.barTrack,
        paddingTop: 2.2 * unit,
      }}
    >
      <FadeInView key={startIndex} style={[styles.page, { gap: 3 * unit }]}>
        {credits.slice(startIndex, startIndex + PAGE_SIZE).map(({ name, roles }) => (
          <View key={name} style={styles.credit}>
            <TvText variant="strongBody">{name}</TvText>
            <TvText
              variant="caption"
              tone="secondaryText"
              numberOfLines={ROLE_LINE_COUNT}
              style={{ height: rolesHeight }}
            >
              {roles}
            </TvText>
          </View>
        ))}
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row' },
  credit: { flex: 1 },
});
