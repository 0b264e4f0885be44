import { StyleSheet, View } from 'react-native';

import {
  type IconName,
  radius,
  size,
  space,
  type Tone,
  useTheme,
} from '@/theme';

import { Icon } from './Icon';
import { type Actions, TextActions } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePress';

const toneIcons: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface MessageProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted message in the flow of a page. */
export function Notice({
  title,
  message,
  tone = 'accent',
  icon,
  actions,
}: MessageProps & { title?: string; actions?: Actions }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.message}
      >
        <Icon
          name={icon ?? toneIcons[tone] ?? 'information'}
          tone={tone}
          size={20}
        />
        <View style={styles.words}>
          {!!title && (
            <Text variant="callout" tone={tone} style={styles.bold}>
              {title}
            </Text>
          )}
          <Text variant="callout">{message}</Text>
        </View>
      </View>
      {actions?.some(Boolean) && (
        <View style={styles.actions}>
          <TextActions actions={actions} tone={tone} />
        </View>
      )}
    </View>
  );
}

/** A strip across the whole screen. */
export function Banner({
  message,
  tone = 'warning',
  icon,
  solid,
  onPress,
}: MessageProps & { solid?: boolean; onPress?: PressHandler }) {
  const shades = useTheme().tones[tone];
  const ink = solid ? 'onSolid' : tone;
  const content = (
    <>
      <Icon
        name={icon ?? toneIcons[tone] ?? 'information'}
        tone={ink}
        size={20}
      />
      <Text variant="callout" tone={ink} style={[styles.words, styles.bold]}>
        {message}
      </Text>
    </>
  );
  return (
    <View
      role="status"
      aria-live="polite"
      style={{ backgroundColor: solid ? shades.solid : shades.tint }}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.strip}>
          {content}
          <Icon name="chevron-right" tone={ink} size={20} />
        </Touchable>
      ) : (
        <View style={styles.strip}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, overflow: 'hidden' },
  message: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  bold: { fontWeight: '600' },
  actions: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    marginTop: -space.md,
    paddingRight: space.xs,
  },
  strip: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.readable,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
