import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { fontFamily, type Tone, typography, useTheme } from '@/theme';

export type TextTone = Tone | 'muted' | 'onSolid';

interface Props extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  centered?: boolean;
  struck?: boolean;
}

export function useInk(tone: TextTone | undefined): string {
  const { colors, tones } = useTheme();
  if (!tone) return colors.text;
  return tone === 'muted' || tone === 'onSolid'
    ? colors[tone]
    : tones[tone].color;
}

export function Text({
  variant = 'body',
  tone,
  centered,
  struck,
  style,
  children,
  ...rest
}: Props) {
  const color = useInk(tone);
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        styles[variant],
        { color },
        centered && styles.centered,
        struck && styles.struck,
        style,
      ]}
    >
      {children}
    </NativeText>
  );
}

// A sheet rather than Paper's Text: browsers work out inline styles anew for every row of a list.
const styles = StyleSheet.create({
  ...typography,
  text: { fontFamily, textAlign: 'left' },
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
