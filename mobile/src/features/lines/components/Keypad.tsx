import { memo, useRef, useSyncExternalStore } from 'react';
import { Pressable, type TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon, Text } from '@/components';
import { useBackButton } from '@/platform/backButton';
import { type IconName, makeStyles, radius, size, space } from '@/theme';

import { isInvalid, type Keying } from '../keying';
import { HardwareKeys } from './HardwareKeys';

interface KeyProps {
  label: string;
  icon?: IconName;
  main?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** Not the kit's Touchable: a ripple lags behind fast keying. */
function Key({ label, icon, main, disabled, onPress }: KeyProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.place, main && styles.wide]}
      // A dimmed key is still heard: Next must hold the row, and none may take the keyboard's focus.
      onStartShouldSetResponder={() => !!disabled}
      onResponderRelease={onPress}
    >
      <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={({ pressed }) => [
          styles.key,
          main && styles.main,
          (pressed || disabled) && styles.dimmed,
          disabled && styles.passThrough,
        ]}
      >
        {icon ? (
          <Icon name={icon} />
        ) : (
          <Text
            variant={main ? 'strong' : 'body'}
            tone={main ? 'onSolid' : undefined}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={label.length === 1 && styles.digit}
          >
            {label}
          </Text>
        )}
      </Pressable>
    </View>
  );
}

export interface KeypadActions {
  /** Saves the row and opens the one `by` rows further on. */
  step(by: number): void;
  hide(): void;
  /** Takes the place of the Last key. */
  remove?(): void;
}

interface Props {
  keying: Keying;
  actions: KeypadActions;
  nextLabel: string;
}

const Keys = memo(function Keys({
  keying,
  actions,
  nextLabel,
  refocus,
}: Props & { refocus(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const useEntry = (test: (entry: NonNullable<Keying['entry']>) => boolean) =>
    useSyncExternalStore(
      keying.subscribe,
      () => !!keying.entry && test(keying.entry),
    );
  const invalid = useEntry(isInvalid);
  const hasLast = useEntry(({ item }) => !!item.usual);
  const hasOtherUnit = useEntry(({ item, unit }) =>
    item.rule.allowedUnits.some(other => other !== unit),
  );

  const key = (label: string, press: () => void, more?: Partial<KeyProps>) => (
    <Key
      key={label}
      label={label}
      onPress={() => {
        refocus();
        press();
      }}
      {...more}
    />
  );
  const digits = (run: string) =>
    [...run].map(digit => key(digit, () => keying.pressDigit(digit)));

  return (
    <View style={styles.keys}>
      {digits('123')}
      {key(t('lines.keypad.unit'), () => keying.switchUnit(), {
        disabled: !hasOtherUnit,
      })}
      {digits('456')}
      {key(t('lines.keypad.erase'), () => keying.erase(), {
        icon: 'backspace-outline',
      })}
      {digits('789')}
      {actions.remove
        ? key(t('common.remove'), actions.remove)
        : key(t('lines.keypad.last'), () => keying.repeatLast(), {
            disabled: !hasLast,
          })}
      {key(t('lines.keypad.hide'), actions.hide, { icon: 'chevron-down' })}
      {digits('0')}
      {key(nextLabel, () => actions.step(1), { main: true, disabled: invalid })}
    </View>
  );
});

/** The keys on screen, over the field through which a hardware keyboard types. */
export function Keypad({ onLayout, ...props }: Props & { onLayout(): void }) {
  const { keying, actions } = props;
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const refocus = useRef(() => field.current?.focus()).current;
  useBackButton(actions.hide);
  return (
    <View role="group" aria-label={t('lines.keypad.name')} onLayout={onLayout}>
      <HardwareKeys
        {...{ keying, field }}
        onStep={actions.step}
        onHide={actions.hide}
      />
      <Keys {...props} refocus={refocus} />
    </View>
  );
}

const useStyles = makeStyles(({ dark, colors, tones }) => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  place: { width: '25%', padding: space.xs },
  wide: { width: '50%' },
  key: {
    height: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: dark ? colors.field : colors.card,
  },
  main: { backgroundColor: tones.accent.solid },
  dimmed: { opacity: 0.45 },
  passThrough: { pointerEvents: 'none' },
  digit: { fontSize: 22, lineHeight: 28 },
}));
