import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { type IconName, makeStyles, radius, space } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import type { Action } from './Row';
import { Text } from './Text';

export interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message?: string;
  action?: Pick<Action, 'label' | 'onPress'>;
}

export function EmptyState({
  icon = 'tray',
  title,
  message,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} tone="neutral" size={32} />
      </View>
      <Text variant="strong" centered>
        {title}
      </Text>
      {!!message && (
        <Text variant="callout" tone="muted" centered>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="tonal" {...action} />
        </View>
      )}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().state}>
      <ActivityIndicator aria-label={t('common.loading')} size={28} />
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  state: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: 56,
  },
  disc: {
    padding: space.lg,
    marginBottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  action: { minWidth: 160, maxWidth: '100%', marginTop: space.lg },
}));
