import FastImage from '@d11/react-native-fast-image';
import { StyleSheet } from 'react-native';
import type { CachedImageProps } from '../src/services/device';

export function CachedImage({
  uri,
  headers,
  priority,
  fit = 'cover',
  onError,
}: CachedImageProps) {
  return (
    <FastImage
      source={{ uri, headers, priority, cache: 'immutable' }}
      resizeMode={fit}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export async function clearImageCache() {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
}
