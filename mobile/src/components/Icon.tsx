import { memo } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import type { IconName } from '@/theme';

import { type TextTone, useInk } from './Text';

interface Props {
  name: IconName;
  tone?: TextTone;
  size?: number;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  tone,
  size = 24,
  label,
}: Props) {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={useInk(tone)}
      style={{ width: size, height: size, lineHeight: size }}
      {...(label
        ? { role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    />
  );
});
