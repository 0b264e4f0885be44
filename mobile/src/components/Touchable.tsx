import {
  type AccessibilityProps,
  Platform,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import type { ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '@/theme';

import { type PressHandler, usePress } from './usePress';

interface Props extends AccessibilityProps {
  onPress: PressHandler | undefined;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onLayout?: ViewProps['onLayout'];
  testID?: string;
  children: ReactNode;
}

/** The base of everything that can be tapped: a button that shows the press. */
export function Touchable({
  onPress,
  role = 'button',
  children,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const { press } = usePress(onPress);
  return (
    <TouchableRipple
      {...rest}
      // It keeps the ripple within round corners. Browsers do without, and each clip slows their painting.
      borderless={Platform.OS !== 'web'}
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={press}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
