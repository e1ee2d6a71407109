import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '~/components/toast/ToastHost';
import { DraftProvider } from '~/features/alarmRequest/DraftProvider';
import { RuntimeContext } from '~/hooks/useRuntime';
import type { RootStackParamList } from '~/navigation/types';
import type { Runtime } from '~/state/runtime';
import { FONT_SOURCES } from '~/theme/fonts';
import { FakeDateTimePicker } from '~dev/fakes/FakeDateTimePicker';

type RouteName = keyof RootStackParamList;
type Options = { runtime: Runtime; name?: RouteName; params?: object };

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const ROUTE_NAMES: RouteName[] = [
  'Home',
  'Onboarding',
  'Alarms',
  'AlarmDetail',
  'Settings',
  'Connections',
  'Pair',
  'Upgrade',
  'Privacy',
  'Activity',
  'Diagnostics',
];

const Stack = createNativeStackNavigator<RootStackParamList>();

function EmptyScreen() {
  return null;
}

/** Renders `component` as the route `name`, above Home. Every other route is empty. */
export async function renderScreen(
  component: ComponentType<any>,
  { runtime, name = 'Home', params }: Options,
) {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const parentRoutes = name === 'Home' ? [] : [{ name: 'Home' }];

  runtime.services.DateTimePicker = FakeDateTimePicker;
  await loadAsync(FONT_SOURCES);
  await render(
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
          <NavigationContainer
            ref={navigation}
            initialState={{ routes: [...parentRoutes, { name, params }] }}
          >
            <BottomSheetModalProvider>
              <DraftProvider>
                <Stack.Navigator>
                  {ROUTE_NAMES.map((routeName) => (
                    <Stack.Screen
                      key={routeName}
                      name={routeName}
                      component={routeName === name ? component : EmptyScreen}
                    />
                  ))}
                </Stack.Navigator>
              </DraftProvider>
            </BottomSheetModalProvider>
          </NavigationContainer>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>,
  );
  return { navigation };
}
