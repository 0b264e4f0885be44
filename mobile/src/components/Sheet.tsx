import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/platform/Overlay';
import { makeStyles, radius, size, space } from '@/theme';

import { Text } from './Text';

interface Props {
  open: boolean;
  /** The user dragged it down, tapped outside or went back. It must close. */
  onClose(): void;
  title: string;
  message?: string;
  children?: ReactNode;
}

// The library's own ground and handle announce themselves as sliders.
function Ground({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().ground]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const slide = { duration: 200 };

export function Sheet({ open, onClose, title, message, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Overlay label={title} onDismiss={onClose}>
      <GestureHandlerRootView
        style={styles.scrim}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          style={styles.outside}
          onPress={onClose}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.room}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              enableContentPanningGesture={false}
              enableOverDrag={false}
              overDragResistanceFactor={0}
              animationConfigs={slide}
              topInset={insets.top + space.xl}
              backgroundComponent={Ground}
              handleComponent={Handle}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  style={[
                    styles.content,
                    { paddingBottom: insets.bottom + space.lg },
                  ]}
                >
                  <View style={styles.heading}>
                    <Text variant="title" role="heading" aria-level={2}>
                      {title}
                    </Text>
                    {!!message && <Text tone="muted">{message}</Text>}
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ dark, colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  outside: {
    ...StyleSheet.absoluteFill,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.readable,
    pointerEvents: 'box-none',
  },
  room: { flex: 1, pointerEvents: 'box-none' },
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: dark ? '#0e0e10' : colors.page,
    boxShadow: dark ? `0 0 0 1px ${colors.separator}` : undefined,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.separator,
  },
  content: { paddingHorizontal: space.lg, gap: space.lg },
  heading: { gap: space.xs },
}));
