import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  Alarms: undefined;
  AlarmDetail: { alarmId: string };
  Settings: undefined;
  Connections: undefined;
  Pair: { openAssistant?: boolean } | undefined;
  Upgrade: undefined;
  Privacy: undefined;
  Activity: undefined;
  Diagnostics: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

// Types `useNavigation()` throughout the app.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
