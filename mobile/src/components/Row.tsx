import { PixelRatio, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { type IconName, size, space } from '@/theme';

import { Icon } from './Icon';
import { Separator } from './Section';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePress';

const labelTones = {
  action: 'accent',
  danger: 'danger',
  muted: 'muted',
} as const;

interface RowProps {
  /** Text, or a component that gives only text. */
  label: ReactNode;
  tone?: keyof typeof labelTones;
  strong?: boolean;
  struck?: boolean;
  icon?: IconName;
  iconTone?: TextTone;
  /** Stands in the icon's place: usually a Picture. */
  leading?: ReactNode;
  detail?: ReactNode;
  detailTone?: TextTone;
  value?: ReactNode;
  /** Controls with a tap of their own, kept outside the row's button. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Makes the row one choice of several, ticked when true. */
  selected?: boolean;
  onPress?: PressHandler;
  disabled?: boolean;
  testID?: string;
}

const isText = (node: ReactNode) =>
  typeof node === 'string' || typeof node === 'number';

export function Row({
  label,
  tone,
  strong,
  struck,
  icon,
  iconTone,
  leading,
  detail,
  detailTone = 'muted',
  value,
  trailing,
  chevron,
  selected,
  onPress,
  disabled,
  testID,
}: RowProps) {
  const labelTone = tone && labelTones[tone];
  const content = (
    <>
      {icon ? (
        <Icon name={icon} tone={iconTone ?? labelTone ?? 'accent'} />
      ) : (
        leading
      )}
      <View style={styles.words}>
        <View style={styles.labels}>
          <Text
            variant={strong ? 'strong' : 'body'}
            tone={labelTone}
            struck={struck}
          >
            {label}
          </Text>
          {isText(detail)
            ? detail !== '' && (
                <Text variant="caption" tone={detailTone}>
                  {detail}
                </Text>
              )
            : detail}
        </View>
        {isText(value) ? (
          <Text variant="callout" tone="muted" style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {selected && <Icon name="check" tone="accent" />}
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" tone="muted" />
        </View>
      )}
    </>
  );
  const mainStyle = [
    styles.main,
    !!trailing && styles.beforeTrailing,
    disabled && styles.disabled,
  ];
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={mainStyle}
          {...(selected !== undefined && {
            role: 'radio',
            'aria-checked': selected,
          })}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      <Separator />
    </View>
  );
}

export interface Action {
  label: string;
  onPress: PressHandler;
  tone?: 'danger';
  disabled?: boolean;
}

/** An entry may be `false`, so that a condition can stand in the list. */
export type Actions = readonly (Action | false | null | undefined)[];

export function TextActions({
  actions,
  tone = 'accent',
}: {
  actions: Actions;
  tone?: TextTone;
}) {
  return (
    <View style={styles.actions}>
      {actions.map(
        action =>
          action && (
            <Touchable
              key={action.label}
              onPress={action.onPress}
              disabled={action.disabled}
              style={[styles.action, action.disabled && styles.disabled]}
            >
              <Text tone={action.tone ?? tone} centered>
                {action.label}
              </Text>
            </Touchable>
          ),
      )}
    </View>
  );
}

/** A row of a Section that holds text buttons side by side. */
export function ActionRow({ actions }: { actions: Actions }) {
  return (
    <View>
      <TextActions actions={actions} />
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    // With large text, a wide control drops under the label.
    flexBasis: 110 * PixelRatio.getFontScale(),
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  beforeTrailing: { paddingRight: space.sm },
  // When both cannot fit, the value drops under the label and neither is cut.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: 2,
  },
  labels: {
    flexGrow: 1,
    flexShrink: 1,
    // Their share grows with the text, so that a chip never squeezes a word in two.
    flexBasis: `${Math.min(100, 40 * PixelRatio.getFontScale())}%`,
  },
  value: { flexShrink: 1 },
  chevron: { marginHorizontal: -6 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.row,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  disabled: { opacity: 0.4 },
});
