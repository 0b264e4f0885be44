import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/components';
import { radius, size, space } from '@/theme';

interface Props {
  searching: boolean;
  chips: ReactNode;
  onSearchAll?(): void;
}

/** A search ignores the chips. What takes their place is as high, so the cards do not jump. */
export const Filters = memo(function Filters({
  searching,
  chips,
  onSearchAll,
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <View style={searching && styles.hidden}>{chips}</View>
      <View style={searching ? styles.scope : styles.hidden}>
        <Text variant="callout" tone="muted" style={styles.scopeName}>
          {t('catalogue.allCategories')}
        </Text>
        {onSearchAll && (
          <Touchable onPress={onSearchAll} style={styles.widen}>
            <Text variant="callout" tone="accent">
              {t('catalogue.searchAll')}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  scope: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
  scopeName: { flex: 1, paddingLeft: space.md },
  widen: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
});
