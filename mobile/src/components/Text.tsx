import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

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
    <PaperText
      {...rest}
      style={[
        typography[variant],
        { color, fontFamily },
        centered && { textAlign: 'center' },
        struck && { textDecorationLine: 'line-through' },
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}
