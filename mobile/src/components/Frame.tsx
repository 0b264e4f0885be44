import { createContext, type ReactNode, use } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, size, space } from '@/theme';

import { IconButton } from './Button';
import { InHeader } from './Chip';
import { Text } from './Text';
import { BelowToasts } from './Toasts';

/** What the navigator adds to the screen inside it. */
export interface Chrome {
  leading?: { kind: 'back' | 'menu'; onPress(): void };
  banner?: ReactNode;
  /** At the header's far right. */
  status?: ReactNode;
}

export const ChromeContext = createContext<Chrome>({});

export interface FrameProps {
  /** With no title there is no header. */
  title?: string;
  /** IconButtons or a chip, at the header's right. */
  actions?: ReactNode;
  /** Stays under the header in every state: search, tabs, filters. */
  toolbar?: ReactNode;
  /** The bar at the bottom, for the main action. */
  footer?: ReactNode;
  /** Fills the bottom from edge to edge, in the footer's place: a keypad. */
  dock?: ReactNode;
}

/** The side margin that keeps content at a readable width in a wide window. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return space.lg + Math.max(left, right, (width - size.readable) / 2);
}

function Header({ title, actions }: Pick<FrameProps, 'title' | 'actions'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { leading, status } = use(ChromeContext);
  const paddingHorizontal = useGutter() - space.md;
  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      {leading && (
        <IconButton
          icon={leading.kind === 'back' ? 'arrow-left' : 'menu'}
          label={t(`common.${leading.kind}`)}
          onPress={leading.onPress}
        />
      )}
      <Text
        variant="title"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={[styles.title, !leading && styles.titleAlone]}
      >
        {title}
      </Text>
      <View style={styles.actions}>
        <InHeader value>{actions}</InHeader>
        {status}
      </View>
    </View>
  );
}

/** A page's `toolbar`. A body that does not scroll may draw its own, to keep its state from the page. */
export function Toolbar({ children }: { children: ReactNode }) {
  return (
    <View style={[useStyles().toolbar, { paddingHorizontal: useGutter() }]}>
      {children}
    </View>
  );
}

/** Everything around a screen's body, clear of the notch, home bar and keyboard. */
export function Frame({
  title,
  actions,
  toolbar,
  footer,
  dock,
  children,
}: FrameProps & { children: ReactNode }) {
  const styles = useStyles();
  const { banner } = use(ChromeContext);
  const { top, bottom } = useSafeAreaInsets();
  const paddingHorizontal = useGutter();
  const hasHeader = title !== undefined;
  return (
    // The keyboard covers the home bar, so that margin is not added twice.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}
    >
      <View
        role="banner"
        style={[{ paddingTop: top }, hasHeader && styles.bar]}
      >
        {hasHeader && <Header title={title} actions={actions} />}
      </View>
      <View role="main" style={styles.fill}>
        {banner}
        {!!toolbar && <Toolbar>{toolbar}</Toolbar>}
        <View style={styles.fill}>{children}</View>
        {dock ? (
          <BelowToasts
            style={[
              styles.dock,
              {
                paddingBottom: bottom,
                paddingHorizontal: paddingHorizontal - space.lg,
              },
            ]}
          >
            {dock}
          </BelowToasts>
        ) : footer ? (
          <View
            style={[
              styles.footer,
              { paddingHorizontal, paddingBottom: bottom + space.md },
            ]}
          >
            {footer}
          </View>
        ) : (
          <View style={{ height: bottom }} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, tones, dark }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  title: { flex: 1 },
  titleAlone: { marginLeft: space.md },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
  },
  // Overlaps the body's top margin, so that rows scroll away below a gap.
  toolbar: {
    zIndex: 1,
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
    marginBottom: -space.sm,
    backgroundColor: colors.page,
  },
  footer: {
    paddingTop: space.md,
    gap: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  dock: { backgroundColor: dark ? colors.card : tones.neutral.tint },
}));
