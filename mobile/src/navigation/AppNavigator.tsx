import { type ComponentType, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  CommonActions,
  DrawerActions,
  NavigationContainer,
  type ParamListBase,
  useNavigation,
  useNavigationContainerRef,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { type Chrome, ChromeContext, ErrorBoundary } from '@/components';
import { navigationTheme, useTheme } from '@/theme';

import { DrawerMenu, type MenuProps } from './DrawerMenu';
import { menus } from './menus';
import { screens } from './screens';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

/** Gives a screen's Page its back or menu button and the banner. */
function ScreenChrome({
  banner,
  homeStatus,
  children,
}: Pick<Props, 'banner' | 'homeStatus'> & { children: ReactNode }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const chrome = useMemo<Chrome>(
    () => ({
      banner,
      status: isFirst && homeStatus,
      leading: isFirst
        ? {
            kind: 'menu',
            onPress: () => navigation.dispatch(DrawerActions.openDrawer()),
          }
        : { kind: 'back', onPress: () => navigation.goBack() },
    }),
    [banner, homeStatus, isFirst, navigation],
  );
  return (
    <ChromeContext value={chrome}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </ChromeContext>
  );
}

interface Props extends MenuProps {
  /** Drawn under the header of every screen, where it can use navigation. */
  banner?: ReactNode;
  /** Drawn in the header of the role's home screen. */
  homeStatus?: ReactNode;
}

/** The app of a signed-in user: a drawer around one stack of screens. */
export function AppNavigator({ banner, homeStatus, ...menu }: Props) {
  const theme = useTheme();
  const container = useNavigationContainerRef<ParamListBase>();
  const home: string | undefined = menus[menu.role][0]?.route;

  function open(route: string) {
    container.dispatch(DrawerActions.closeDrawer());
    // Home stays underneath, so that going back ends there.
    container.dispatch(state => {
      const routes = [
        ...state.routes.slice(0, 1).map(({ key, name }) => ({ key, name })),
        ...(route === home ? [] : [{ name: route }]),
      ];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  }

  return (
    <NavigationContainer
      ref={container}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={{ enabled: false }}
    >
      <Drawer.Navigator
        drawerContent={() => <DrawerMenu {...menu} onOpen={open} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          // The left edge belongs to the system's back gesture.
          swipeEdgeWidth: 0,
          overlayColor: theme.colors.scrim,
          drawerStyle: {
            width: 304,
            backgroundColor: theme.colors.page,
            // In the dark, the scrim alone does not show where it ends.
            borderRightWidth: StyleSheet.hairlineWidth,
            borderColor: theme.colors.separator,
          },
        }}
      >
        <Drawer.Screen name="Screens">
          {() => (
            <Stack.Navigator
              initialRouteName={home}
              screenOptions={{ headerShown: false }}
              screenLayout={({ children }) => (
                <ScreenChrome banner={banner} homeStatus={homeStatus}>
                  {children}
                </ScreenChrome>
              )}
            >
              {Object.entries(screens).map(([name, screen]) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={screen as ComponentType}
                />
              ))}
            </Stack.Navigator>
          )}
        </Drawer.Screen>
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
