import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ErrorBoundary } from '~/components/ErrorBoundary';
import { ToastHost } from '~/components/toast/ToastHost';
import { RuntimeContext } from '~/hooks/useRuntime';
import { AppNavigation } from '~/navigation/AppNavigation';
import { RingingOverlay } from '~/navigation/RingingOverlay';
import { ErrorScreen } from '~/screens/ErrorScreen';
import type { Runtime } from '~/state/runtime';
import { createThemedStyles } from '~/theme';
import { FONT_SOURCES } from '~/theme/fonts';

void SplashScreen.preventAutoHideAsync();

type Props = { runtime: Runtime; initialNavigationState?: InitialState };

export function App({
  runtime,
  initialNavigationState,
}: Props): ReactElement | null {
  const styles = useStyles();
  const { reportError } = runtime.services.crashReporter;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // Alarms stay usable in the system font if a font fails to load.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (fontError) reportError(fontError);
    if (isReady) SplashScreen.hide();
  }, [fontError, isReady, reportError]);

  if (!isReady) return null;

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <ErrorBoundary Fallback={ErrorScreen} onError={reportError}>
            <AppNavigation initialState={initialNavigationState} />
            <ToastHost />
            <RingingOverlay />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
