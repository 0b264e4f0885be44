import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type IconName, radius, size, space, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text, type TextTone, useInk } from './Text';
import { Touchable } from './Touchable';
import { type PressHandler, usePress } from './usePress';
import { withSteadyPress } from './withSteadyPress';

const inks = {
  primary: 'onSolid',
  danger: 'onSolid',
  tonal: 'accent',
  plain: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof inks;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export const Button = withSteadyPress(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
}: ButtonProps) {
  const { tones } = useTheme();
  const { press, running } = usePress(onPress);
  const working = busy || running;
  const ink = useInk(inks[variant]);
  const backgroundColor = {
    primary: tones.accent.solid,
    danger: tones.danger.solid,
    tonal: tones.accent.tint,
    plain: 'transparent',
  }[variant];
  return (
    <Touchable
      onPress={working ? undefined : press}
      disabled={disabled}
      aria-busy={working}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      {working ? (
        <View aria-hidden>
          <ActivityIndicator color={ink} />
        </View>
      ) : (
        icon && <Icon name={icon} tone={inks[variant]} size={20} />
      )}
      <Text variant="strong" tone={inks[variant]} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  tone?: TextTone;
  disabled?: boolean;
}

export const IconButton = withSteadyPress(function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.iconButton, disabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: size.action,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
