import type { ReactNode } from 'react';
import type {
  AccessibilityProps,
  StyleProp,
  ViewProps,
  ViewStyle,
} from 'react-native';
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
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={press}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
