import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { makeStyles, radius, space } from '@/theme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'style' | 'ref'> {
  /** Both the placeholder and the name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** The box keeps its own text, which `value` follows late: `value` sets only the first. */
  keepsText?: boolean;
  onClear?(): void;
  trailing?: ReactNode;
  ref?: Ref<Pick<TextInput, 'clear'>>;
}

export function SearchBox({
  label,
  value,
  keepsText,
  onClear,
  trailing,
  ref,
  ...input
}: Props) {
  const [defaultValue, setDefaultValue] = useState(value);
  const field = useRef<TextInput>(null);
  useImperativeHandle(
    ref,
    () => ({
      clear() {
        field.current?.clear();
        // Android runs a command before the mounting of the same frame, which would bring the first text back.
        setDefaultValue('');
      },
    }),
    [],
  );
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="magnify" tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        ref={field}
        {...(keepsText ? { defaultValue } : { value })}
        style={styles.input}
      />
      {/* Hidden rather than absent, so that the first key need not build it. */}
      <View style={value === '' && styles.hidden}>
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.field.clearSearch')}
          onPress={onClear ?? (() => input.onChangeText(''))}
        />
      </View>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  hidden: { display: 'none' },
  input: { flex: 1, paddingHorizontal: space.sm },
}));
