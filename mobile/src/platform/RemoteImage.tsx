import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';

import type { RemoteImageProps } from './RemoteImage.types';

export function RemoteImage({
  source,
  fit,
  borderRadius,
  placeholder,
}: RemoteImageProps) {
  const [loadedUri, setLoadedUri] = useState<string>();
  const loaded = !!source && loadedUri === source.uri;
  return (
    <>
      {!loaded && placeholder}
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          cachePolicy="memory-disk"
          contentFit={fit}
          onLoad={() => setLoadedUri(source.uri)}
          style={[
            StyleSheet.absoluteFill,
            { borderRadius, opacity: Number(loaded) },
          ]}
        />
      )}
    </>
  );
}
