import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { makeStyles, radius } from '@/theme';

import { IconButton } from './Button';
import { Input, type InputProps } from './Input';

interface Props extends Pick<
  InputProps,
  'ref' | 'autoFocus' | 'onSubmitEditing' | 'onBlur'
> {
  label: string;
  value: number | string;
  /** Every tap and key press that leaves a whole number. An empty field is 0. */
  onChange?(value: number): void;
  /** The same as typed, for a form that checks the text itself. */
  onChangeText?(text: string): void;
  /** Bounds for minus and plus. Typing is never corrected: 60 must not become 6. */
  min?: number;
  max?: number;
  invalid?: boolean;
}

const parse = (text: string) => (/^\s*\d*\s*$/.test(text) ? Number(text) : NaN);

export function Stepper({
  label,
  value,
  onChange,
  onChangeText,
  min = 0,
  max = Infinity,
  invalid,
  onBlur,
  ...input
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // A number cannot hold an empty or half-typed field, so the text is kept here.
  const [typed, setTyped] = useState<string>();
  const wrong = invalid || Number.isNaN(parse(typed ?? ''));
  const current = parse(String(value)) || 0;

  function report(text: string) {
    onChangeText?.(text);
    const number = parse(text);
    if (!Number.isNaN(number)) onChange?.(number);
  }

  function step(by: number) {
    setTyped(undefined);
    report(String(Math.min(max, Math.max(min, current + by))));
  }

  return (
    <View style={[styles.stepper, wrong && styles.invalid]}>
      <IconButton
        icon="minus"
        tone="accent"
        label={t('common.field.decrease', { label })}
        disabled={current <= min}
        onPress={() => step(-1)}
      />
      <Input
        aria-label={label}
        aria-invalid={wrong}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={7}
        {...input}
        value={typeof value === 'string' ? value : (typed ?? String(value))}
        onChangeText={text => {
          setTyped(text);
          report(text);
        }}
        onBlur={event => {
          setTyped(undefined);
          onBlur?.(event);
        }}
        style={[styles.input, { width: 60 * fontScale }]}
      />
      <IconButton
        icon="plus"
        tone="accent"
        label={t('common.field.increase', { label })}
        disabled={current >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  invalid: {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineOffset: -2,
    outlineColor: tones.danger.color,
  },
  input: { fontSize: 20, fontWeight: '600', textAlign: 'center' },
}));
