import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon, Text } from '@/components';
import { space, useTheme } from '@/theme';

export function Welcome() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <View style={styles.welcome}>
      <View style={[styles.mark, { backgroundColor: tones.accent.solid }]}>
        <Icon name="storefront" tone="onSolid" size={44} />
      </View>
      <Text variant="display" role="heading" centered>
        {t('common.appName')}
      </Text>
      <Text tone="muted" centered>
        {t('account.signIn.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: {
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.xl * 2,
    paddingBottom: space.sm,
  },
  mark: {
    width: 72,
    height: 72,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
  },
});
