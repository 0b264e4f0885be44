import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { Carousel, Pagination } from 'react-native-reanimated-carousel';

import { Picture, useGutter } from '@/components';
import { useOffline, usePhoto } from '@/data/hooks';
import { makeStyles, radius, space } from '@/theme';

const height = 168;

/** The thumbnail stands in offline, where the full picture may never have been fetched. */
function Photo({ path, label }: { path: string | undefined; label: string }) {
  const size = useOffline() ? 'thumb' : 'full';
  return (
    <Picture
      source={usePhoto(path, size)}
      size={height}
      width="100%"
      label={label}
    />
  );
}

export function PhotoCarousel({ paths }: { paths: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useSharedValue(0);
  const width = useWindowDimensions().width - 2 * useGutter();
  const count = paths.length;
  if (count === 0) return null;
  const photo = (path: string | undefined, index: number) => (
    <Photo
      path={path}
      label={t('catalogue.product.photo', { position: index + 1, count })}
    />
  );
  return (
    <View style={styles.card}>
      {count === 1 ? (
        photo(paths[0], 0)
      ) : (
        <>
          <Carousel
            data={paths}
            loop={false}
            // By default a drag that comes to rest springs back, however far it went.
            snapMode="nearest"
            snapMomentum={0.2}
            overscrollEnabled={false}
            progress={progress}
            style={{ width, height }}
            // Leaves upward drags to the page.
            onConfigurePanGesture={gesture => {
              gesture.activeOffsetX([-10, 10]);
              gesture.config.touchAction = 'pan-y';
            }}
            renderItem={({ item, index }) => photo(item, index)}
          />
          <Pagination
            count={count}
            progress={progress}
            containerStyle={styles.dots}
            dotStyle={styles.dot}
            activeDotStyle={styles.activeDot}
          />
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  card: {
    gap: space.sm,
    paddingVertical: space.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  dots: { gap: space.sm, justifyContent: 'center' },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.separator,
  },
  activeDot: { backgroundColor: tones.accent.color },
}));
