import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/**
 * Returns the expo-image source of a media key, or null without a key and until it has loaded. A
 * failed download is repeated when the visible reads refetch, as after the network's return.
 */
export function useMediaSource(key) {
  const { api, cache, services } = useRuntime();
  const [loaded, setLoaded] = useState(null);
  const isLoaded = Boolean(key) && loaded?.key === key;

  useEffect(() => {
    if (!key || isLoaded) return undefined;
    let isCurrent = true;
    // The API client renews an expired access token, which a header on the image could not.
    const download = () => api.download('/media/{key}', { path: { key } });
    const loadImage = () =>
      services.photos.getImageUri(key, download).then(
        (uri) => isCurrent && setLoaded({ key, source: { uri } }),
        () => {},
      );
    loadImage();
    const unsubscribe = cache.subscribeToInvalidation((topics) => topics || loadImage());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [api, cache, services, key, isLoaded]);

  return isLoaded ? loaded.source : null;
}
