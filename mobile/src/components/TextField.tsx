import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { space } from '@/theme';

import { IconButton } from './Button';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Separator } from './Section';
import { Text } from './Text';

interface Props extends Omit<InputProps, 'style' | 'secureTextEntry'> {
  label: string;
  error?: string | false;
  /** Hides the text, with a button that shows it. */
  secure?: boolean;
}

/** A row of a Section with a label above its input. */
export function TextField({
  label,
  error,
  secure,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const restingTone = focused ? 'accent' : 'muted';
  return (
    <View>
      <View style={styles.field}>
        <View style={styles.entry}>
          <Text
            variant="caption"
            tone={error ? 'danger' : restingTone}
            aria-hidden
            style={styles.label}
          >
            {label}
          </Text>
          <Input
            aria-label={label}
            aria-invalid={!!error}
            secureTextEntry={secure && !revealed}
            {...(secure && { autoCapitalize: 'none', autoCorrect: false })}
            {...input}
            style={[styles.input, input.multiline && styles.multiline]}
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
          />
        </View>
        {secure && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              revealed ? 'common.field.hideText' : 'common.field.showText',
              { label: label.toLowerCase() },
            )}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FieldError error={error} />
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  entry: { flex: 1 },
  // The input reaches up under its label, so a tap on the label focuses it.
  label: {
    paddingHorizontal: space.lg,
    paddingTop: 10,
    marginBottom: -28,
    pointerEvents: 'none',
  },
  input: {
    minHeight: 66,
    paddingHorizontal: space.lg,
    paddingTop: 28,
    paddingBottom: space.sm,
  },
  multiline: { minHeight: 112, paddingTop: 32, textAlignVertical: 'top' },
});
