import { memo } from 'react';
import { type DimensionValue, View } from 'react-native';

import { RemoteImage } from '@/platform/RemoteImage';
import type { ImageSource } from '@/platform/RemoteImage.types';
import { type IconName, makeStyles } from '@/theme';

import { Icon } from './Icon';

interface Props {
  source: ImageSource | null | undefined;
  /** The height, and the width too unless that is given. */
  size?: number;
  width?: DimensionValue;
  fit?: 'contain' | 'cover';
  placeholder?: IconName;
  /** Leave out where the text beside the picture says what it shows. */
  label?: string;
}

const borderRadius = 6;

const Placeholder = memo(function Placeholder({
  icon,
  size,
}: {
  icon: IconName;
  size: number;
}) {
  return (
    <View style={useStyles().blank}>
      <Icon name={icon} tone="muted" size={Math.min(40, size * 0.55)} />
    </View>
  );
});

export const Picture = memo(function Picture({
  source,
  size = 40,
  width = size,
  fit = 'contain',
  placeholder = 'package-variant-closed',
  label,
}: Props) {
  return (
    <View
      style={{ width, height: size }}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <RemoteImage
        {...{ source, fit, borderRadius }}
        placeholder={<Placeholder icon={placeholder} size={size} />}
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  blank: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius,
    backgroundColor: colors.field,
  },
}));
