import { View } from 'react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { makeStyles, radius, space } from '@/theme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'style'> {
  /** Both the placeholder and the name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  trailing?: ReactNode;
}

export function SearchBox({ label, trailing, ...input }: Props) {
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
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.field.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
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
  input: { flex: 1, paddingHorizontal: space.sm },
}));
