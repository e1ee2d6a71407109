import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import type { RootStackParamList } from '~/navigation/types';
import { ActivityScreen } from '~/screens/ActivityScreen';
import { AlarmDetailScreen } from '~/screens/AlarmDetailScreen';
import { AlarmsScreen } from '~/screens/AlarmsScreen';
import { ConnectionsScreen } from '~/screens/ConnectionsScreen';
import { DiagnosticsScreen } from '~/screens/DiagnosticsScreen';
import { HomeScreen } from '~/screens/HomeScreen';
import { OnboardingScreen } from '~/screens/OnboardingScreen';
import { PairScreen } from '~/screens/PairScreen';
import { PrivacyScreen } from '~/screens/PrivacyScreen';
import { SettingsScreen } from '~/screens/SettingsScreen';
import { UpgradeScreen } from '~/screens/UpgradeScreen';
import { typography } from '~/theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
};

// Only iOS has a collapsing large title, so Android enlarges the toolbar's title.
function useLargeTitleOptions(): NativeStackNavigationOptions {
  // The system's font scale also enlarges the title, and both together would truncate it.
  const { fontFamily, fontSize } =
    typography[useIsFontEnlarged() ? 'bodyStrong' : 'title'];
  return Platform.OS === 'ios'
    ? { headerLargeTitleEnabled: true }
    : { headerTitleAlign: 'left', headerTitleStyle: { fontFamily, fontSize } };
}

type Props = { initialRouteName: 'Home' | 'Onboarding' };

export function RootStack({ initialRouteName }: Props): ReactElement {
  const largeTitleOptions = useLargeTitleOptions();

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={DEFAULT_OPTIONS}
    >
      <Stack.Group screenOptions={{ title: 'Bellwren', headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </Stack.Group>
      <Stack.Screen
        name="Alarms"
        component={AlarmsScreen}
        options={{ ...largeTitleOptions, title: 'Alarms' }}
      />
      <Stack.Screen
        name="AlarmDetail"
        component={AlarmDetailScreen}
        getId={({ params }) => params.alarmId}
        options={{ title: 'Alarm', headerBackButtonMenuEnabled: false }}
      />
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ ...largeTitleOptions, title: 'Settings' }}
      />
      <Stack.Screen
        name="Connections"
        component={ConnectionsScreen}
        options={{ ...largeTitleOptions, title: 'Connections' }}
      />
      <Stack.Screen name="Pair" component={PairScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      <Stack.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={{ ...largeTitleOptions, title: 'Privacy' }}
      />
      <Stack.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ ...largeTitleOptions, title: 'Activity' }}
      />
      <Stack.Screen
        name="Diagnostics"
        component={DiagnosticsScreen}
        options={{ title: 'Will my alarms ring?' }}
      />
    </Stack.Navigator>
  );
}
