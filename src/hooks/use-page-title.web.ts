import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Names the browser's tab or window while the calling screen is in front. */
export function usePageTitle(title: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = `${title} – Gatefold`;
  }, [isFocused, title]);
}
