import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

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
function getLargeTitleOptions(title: string): NativeStackNavigationOptions {
  const { fontFamily, fontSize } = typography.title;
  return Platform.OS === 'ios'
    ? { title, headerLargeTitleEnabled: true }
    : {
        title,
        headerTitleAlign: 'left',
        headerTitleStyle: { fontFamily, fontSize },
      };
}

type Props = { initialRouteName: 'Home' | 'Onboarding' };

export function RootStack({ initialRouteName }: Props): ReactElement {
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
        options={getLargeTitleOptions('Alarms')}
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
        options={getLargeTitleOptions('Settings')}
      />
      <Stack.Screen
        name="Connections"
        component={ConnectionsScreen}
        options={getLargeTitleOptions('Connections')}
      />
      <Stack.Screen name="Pair" component={PairScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      <Stack.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={getLargeTitleOptions('Privacy')}
      />
      <Stack.Screen
        name="Activity"
        component={ActivityScreen}
        options={getLargeTitleOptions('Activity')}
      />
      <Stack.Screen
        name="Diagnostics"
        component={DiagnosticsScreen}
        options={{ title: 'Will my alarms ring?' }}
      />
    </Stack.Navigator>
  );
}
