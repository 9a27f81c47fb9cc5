import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useGoBack } from '@/hooks/use-go-back';
import { useRuntime } from '@/runtime/runtime-context';

import { createAlbumQuery } from './album-queries';

interface AlbumChooser {
  chooseAlbum(pressingId: string): void;
  /** The pressing that is loading. */
  pendingId: string | null;
}

/** Lays the current song out on the chosen album. When it cannot, the user picks the track. */
export function useChooseAlbum({
  hasCurrentSong,
  isLearning,
}: {
  hasCurrentSong: boolean;
  isLearning: boolean;
}): AlbumChooser {
  const router = useRouter();
  const goBack = useGoBack();
  const { services, queryClient, listening, albums, toasts } = useRuntime();
  const albumLoad = useMutation({
    mutationFn: (id: string) => queryClient.fetchQuery(createAlbumQuery(services.api, id)),
  });
  const openAlbum = (id: string): void => router.push({ pathname: '/album', params: { id } });

  // The picker stays mounted under the screens that choose a track, type in an album or learn it.
  useEffect(() => (isLearning ? undefined : listening.beginCorrection()), [isLearning, listening]);

  function chooseAlbum(id: string): void {
    if (isLearning) return router.push({ pathname: '/learn', params: { albumId: id } });
    if (!hasCurrentSong) return openAlbum(id);
    albumLoad.mutate(id, {
      onSuccess(album) {
        if (!listening.changeAlbum(album)) return openAlbum(id);
        albums.rememberChoice(album);
        goBack();
      },
      onError: () => toasts.show({ message: 'That album didn’t load. Try again.' }),
    });
  }

  return { chooseAlbum, pendingId: albumLoad.isPending ? albumLoad.variables : null };
}
