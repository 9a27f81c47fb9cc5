import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedVideo } from './loop-media';

export async function pickVideos(): Promise<PickedVideo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    allowsMultipleSelection: true,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? '' }));
}
