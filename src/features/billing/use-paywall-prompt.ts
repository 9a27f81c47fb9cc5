import { useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useNowPlaying } from '@/features/listening/use-now-playing';

/** Opens the Paywall at the limit, and not again until a permitted record has played. */
export function usePaywallPrompt(): void {
  const router = useRouter();
  const status = useNowPlaying((nowPlaying) => nowPlaying.status);
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (status === 'playing') hasPrompted.current = false;
    if (status !== 'limitReached' || hasPrompted.current) return;
    hasPrompted.current = true;
    router.navigate('/paywall');
  }, [status, router]);
}
