import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type IconName, makeStyles, radius, space, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePress';

interface TileProps {
  icon: IconName;
  iconTone?: Tone;
  label: string;
  count?: number | string;
  onPress?: PressHandler;
}

export function Tile({
  icon,
  iconTone = 'accent',
  label,
  count,
  onPress,
}: TileProps) {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="strong" tone="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.top}>
        <Icon name={icon} tone={iconTone} size={26} />
        {count !== undefined && <Text variant="title">{count}</Text>}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.tile}>{content}</View>
  );
}

/** Two tiles across, or one when the text is large. */
export function TileGrid({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const width = useWindowDimensions().fontScale > 1.5 ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.slot, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    // The label is drawn last and read first.
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    gap: space.md,
    minHeight: 84,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: { fontWeight: '500' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  slot: { padding: space.sm },
}));
