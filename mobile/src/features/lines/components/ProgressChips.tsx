import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip, type Status, StatusChip } from '@/components';
import type { Unsent } from '@/data/core/unsent';
import { space } from '@/theme';

/** A document's status and, while a change to it is only on this phone, a word on that. */
export function ProgressChips({
  status,
  unsent,
}: Unsent & { status?: Status }) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {status && <StatusChip status={status} />}
      {unsent === 'waiting' && <StatusChip status="waiting" />}
      {unsent === 'failed' && (
        <Chip tone="danger" icon="alert-circle" label={t('common.notSent')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'flex-end', gap: space.xs },
});
