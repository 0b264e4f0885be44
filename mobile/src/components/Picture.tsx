import { useMemo, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';

import { type IconName, makeStyles } from '@/theme';

import { Icon } from './Icon';

export interface PictureSource {
  uri: string;
  headers?: Record<string, string>;
  /** Names the stored copy, so that it outlives a change of token. */
  cacheKey?: string;
}

interface Props {
  source: PictureSource | null | undefined;
  /** The height, and the width too unless that is given. */
  size?: number;
  width?: DimensionValue;
  fit?: 'contain' | 'cover';
  placeholder?: IconName;
  /** Leave out where the text beside the picture says what it shows. */
  label?: string;
}

export function Picture({
  source,
  size = 40,
  width = size,
  fit = 'contain',
  placeholder = 'package-variant-closed',
  label,
}: Props) {
  const styles = useStyles();
  // In browsers, expo-image fetches again whenever the source is a new object.
  const serialised = JSON.stringify(source ?? null);
  const stable = useMemo<PictureSource | null>(
    () => JSON.parse(serialised),
    [serialised],
  );
  // By address, because a list reuses this component for other pictures.
  const [loadedUri, setLoadedUri] = useState<string>();
  const loaded = !!source && loadedUri === source.uri;
  return (
    <View
      style={[styles.frame, { width, height: size }, !loaded && styles.blank]}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      {!loaded && (
        <Icon
          name={placeholder}
          tone="muted"
          size={Math.min(40, size * 0.55)}
        />
      )}
      {source && (
        <Image
          source={stable}
          recyclingKey={source.uri}
          cachePolicy="memory-disk"
          contentFit={fit}
          accessibilityLabel=""
          onLoad={() => setLoadedUri(source.uri)}
          style={[StyleSheet.absoluteFill, !loaded && styles.hidden]}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    overflow: 'hidden',
  },
  blank: { backgroundColor: colors.field },
  hidden: { opacity: 0 },
}));
