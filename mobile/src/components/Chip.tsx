import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type IconName, radius, space, type Tone, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

/** A header's margin is set for icon buttons, which bring their own; a chip adds the rest. */
export const InHeader = createContext(false);

export function Chip({ label, tone = 'neutral', icon, solid }: ChipProps) {
  const shades = useTheme().tones[tone];
  const ink = solid ? 'onSolid' : tone;
  return (
    <View
      style={[
        styles.chip,
        use(InHeader) && styles.inHeader,
        { backgroundColor: solid ? shades.solid : shades.tint },
      ]}
    >
      {icon && <Icon name={icon} tone={ink} size={14} />}
      <Text variant="label" tone={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const statusTones = {
  draft: 'neutral',
  submitted: 'accent',
  accepted: 'teal',
  picking: 'teal',
  dispatched: 'purple',
  delivered: 'success',
  cancelled: 'neutral',
  planned: 'neutral',
  departed: 'purple',
  failed: 'danger',
  void: 'neutral',
  loaded: 'neutral',
  received: 'success',
  missing: 'danger',
  open: 'accent',
  in_transit: 'purple',
  requested: 'accent',
  approved: 'teal',
  rejected: 'danger',
  collected: 'purple',
  completed: 'success',
  waiting: 'warning',
} satisfies Record<string, Tone>;

export type Status = keyof typeof statusTones;

export function StatusChip({ status }: { status: Status }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`common.statuses.${status}`)}
      tone={statusTones[status]}
      icon={status === 'waiting' ? 'cloud-upload-outline' : undefined}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  inHeader: { marginRight: space.sm },
  label: { flexShrink: 1 },
});
