import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type IconName, makeStyles, radius, space, useTheme } from '@/theme';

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
  const { color } = useTheme().tones.accent;
  return (
    <View style={useStyles().state}>
      {/* In browsers, Paper's spinner redraws through React at each frame, and delays what it waits for. */}
      <ActivityIndicator
        accessible
        // On phones, this component does not translate aria-label.
        accessibilityLabel={t('common.loading')}
        size="large"
        color={color}
      />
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
