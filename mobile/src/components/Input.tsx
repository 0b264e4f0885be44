import { TextInput, type TextInputProps } from 'react-native';
import type { Ref } from 'react';

import { fontFamily, makeStyles, size, typography, useTheme } from '@/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the theme. Its caret shows the focus. */
export function Input({ style, ...rest }: InputProps) {
  const { dark, colors, tones } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={tones.accent.color}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...rest}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
    color: colors.text,
    fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
