import { useEffect, useSyncExternalStore } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { radius, size, space, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const icons = {
  neutral: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
} as const;

interface NotifyOptions {
  tone?: keyof typeof icons;
  action?: { label: string; onPress(): unknown };
}

/** Shows a short message above the action bar. The next one replaces it. */
export function notify(message: string, options: NotifyOptions = {}): void {
  const lingers = options.action || options.tone === 'danger';
  Toast.show({
    type: 'notice',
    text1: message,
    props: options,
    visibilityTime: lingers ? 7000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifyFailure(error: unknown): void {
  notify(error instanceof Error ? error.message : String(error), {
    tone: 'danger',
  });
}

const actionBarHeight = size.action + 2 * space.lg;
const liftListeners = new Set<() => void>();
let lift = 0;

function setLift(height: number) {
  lift = height;
  liftListeners.forEach(listener => listener());
}

function onLift(listener: () => void) {
  liftListeners.add(listener);
  return () => void liftListeners.delete(listener);
}

/** A part at the bottom of the screen, taller than the action bar, that toasts stay above. */
export function BelowToasts(props: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => () => setLift(0), []);
  return (
    <View
      {...props}
      onLayout={({ nativeEvent: { layout } }) =>
        setLift(layout.height + space.sm - bottom - actionBarHeight)
      }
    />
  );
}

function Message({
  text1,
  isVisible,
  hide,
  props: { tone = 'neutral', action },
}: ToastConfigParams<NotifyOptions>) {
  const { tones } = useTheme();
  const marginBottom = useSyncExternalStore(onLift, () => lift);
  if (!isVisible) return null;
  return (
    <View style={[styles.margins, { marginBottom }]}>
      <View style={[styles.toast, { backgroundColor: tones[tone].solid }]}>
        <View role="alert" style={styles.message}>
          <Icon name={icons[tone]} tone="onSolid" size={20} />
          <Text variant="callout" tone="onSolid" style={styles.text}>
            {text1}
          </Text>
        </View>
        {action && (
          <TouchableRipple
            role="button"
            style={styles.action}
            onPress={() => {
              hide();
              Promise.resolve(action.onPress()).catch(notifyFailure);
            }}
          >
            <Text variant="strong" tone="onSolid">
              {action.label}
            </Text>
          </TouchableRipple>
        )}
      </View>
    </View>
  );
}

const config = {
  notice: (params: ToastConfigParams<NotifyOptions>) => <Message {...params} />,
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + actionBarHeight}
      swipeable={false}
    />
  );
}

// Taps pass through a toast to what is under it, except on its action.
const styles = StyleSheet.create({
  margins: {
    width: '100%',
    maxWidth: size.readable,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    minHeight: size.touch,
    borderRadius: radius.button,
    overflow: 'hidden',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
