import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { fontFamily, makeStyles, type Tone, typography } from '@/theme';

export type TextTone = Tone | 'muted' | 'onSolid';

interface Props extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  centered?: boolean;
  struck?: boolean;
}

const useInks = makeStyles(({ colors, tones }) => ({
  ...(Object.fromEntries(
    Object.entries(tones).map(([tone, { color }]) => [tone, { color }]),
  ) as Record<Tone, { color: string }>),
  plain: { color: colors.text },
  muted: { color: colors.muted },
  onSolid: { color: colors.onSolid },
}));

export function useInk(tone: TextTone | undefined): string {
  return useInks()[tone ?? 'plain'].color;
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
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        styles[variant],
        inks[tone ?? 'plain'],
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
