import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  getFocusedRouteNameFromRoute,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StackParams } from '@/constants/routes';
import { colors, radii } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useTillStore } from '@/stores/tillStore';

import { DETAILS } from './details';
import { DrawerMenu } from './DrawerMenu';
import { ScreenErrorBoundary } from './ErrorBoundary';
import { listPermittedScreens } from './screenDefinition';
import { SECTIONS } from './sections';

type DrawerParams = { Main: NavigatorScreenParams<StackParams> };

const Drawer = createDrawerNavigator<DrawerParams>();
const Stack = createNativeStackNavigator<StackParams>();

const SCREENS = { ...SECTIONS, ...DETAILS };

const LINKING: LinkingOptions<DrawerParams> = {
  prefixes: ['gatehouse://'],
  config: {
    screens: {
      Main: {
        initialRouteName: 'Today',
        screens: Object.fromEntries(
          Object.entries(SCREENS).map(([name, { path }]) => [name, path]),
        ),
      },
    },
  },
};

/** Where a PIN leads. The navigator drops the screens that the member may not open. */
const UNLOCKED_STATE: InitialState = {
  routes: [{ name: 'Main', state: { routes: [{ name: 'Today' }, { name: 'Till' }] } }],
};

function MainStack(): ReactElement {
  const { member, location } = useWorkspace();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {listPermittedScreens(SCREENS, member.permissions).map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={SCREENS[name].page as ComponentType<object>}
          // A section's edge swipe opens the drawer, and a detail's goes back.
          options={name in SECTIONS ? { animation: 'fade', gestureEnabled: false } : {}}
          // Filters and selections belong to a location, so they reset with it.
          layout={({ children }) => (
            <ScreenErrorBoundary key={location.id} isSection={name in SECTIONS}>
              {children}
            </ScreenErrorBoundary>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}

/** One stack inside the drawer, so that a desktop's permanent drawer stays beside details too. */
export function Routes(): ReactElement {
  const { isDesktop } = useBreakpoint();
  const wasUnlocked = useTillStore((state) => state.wasUnlocked);
  return (
    <NavigationContainer
      initialState={wasUnlocked ? UNLOCKED_STATE : undefined}
      linking={LINKING}
      documentTitle={{ formatter: () => 'Gatehouse' }}
    >
      <BottomSheetModalProvider>
        <Drawer.Navigator
          drawerContent={(props) => <DrawerMenu {...props} />}
          screenOptions={({ route }) => ({
            headerShown: false,
            drawerType: isDesktop ? 'permanent' : 'front',
            drawerStyle: isDesktop ? styles.permanentDrawer : styles.drawer,
            overlayColor: colors.scrim,
            swipeEnabled: !((getFocusedRouteNameFromRoute(route) ?? '') in DETAILS),
          })}
        >
          <Drawer.Screen name="Main" component={MainStack} />
        </Drawer.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 290, borderTopRightRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  permanentDrawer: { width: 270, borderRightColor: colors.divider },
});
