import { type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { i18n } from '@/i18n';
import { loadIconFont } from '@/platform/iconFont';
import { darkTheme, lightTheme, paperTheme, ThemeContext } from '@/theme';

import { ConfirmProvider } from './Confirm';
import { ErrorBoundary } from './ErrorBoundary';
import { Toasts } from './Toasts';

loadIconFont();

/** All that the kit needs above it: theme, text, gestures, questions and toasts. */
export function KitProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView
      style={{
        flex: 1,
        overflow: 'hidden',
        backgroundColor: theme.colors.page,
      }}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <PaperThemeProvider theme={paper}>
              <ErrorBoundary>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ErrorBoundary>
              <Toasts />
            </PaperThemeProvider>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
