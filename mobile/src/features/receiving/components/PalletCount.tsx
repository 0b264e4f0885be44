import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { IconButton, ProgressBar, Text } from '@/components';
import { size, space } from '@/theme';

interface Props {
  scanned: number;
  total: number;
  onUndo(): unknown;
}

export function PalletCount({ scanned, total, onUndo }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.count}>
      <View style={styles.line}>
        <Text tone="muted" style={styles.words}>
          <Text variant="display">
            {t('receiving.scan.count', { scanned, total })}
          </Text>{' '}
          {t('receiving.scan.pallets', { count: total })}
        </Text>
        {scanned > 0 && (
          <IconButton
            icon="undo"
            tone="accent"
            label={t('receiving.scan.undoLast')}
            onPress={onUndo}
          />
        )}
      </View>
      <ProgressBar
        label={t('receiving.scan.progress')}
        tone="success"
        value={scanned}
        total={total}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { marginTop: -space.sm },
  line: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
  // Nested text is laid out on its parent's line.
  words: { flex: 1, lineHeight: 36 },
});
