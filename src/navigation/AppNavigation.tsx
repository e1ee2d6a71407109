import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { BackgroundContent } from '~/components/BackgroundContent';
import { DraftProvider } from '~/features/alarmRequest/DraftProvider';
import { useRuntime } from '~/hooks/useRuntime';
import { DeepLinkHandler } from '~/navigation/DeepLinkHandler';
import { RootStack } from '~/navigation/RootStack';
import { useNavigationTheme } from '~/navigation/useNavigationTheme';

export function AppNavigation({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement {
  const theme = useNavigationTheme();
  const isOnboarded = useStore(
    useRuntime().settingsStore,
    (state) => state.onboarded,
  );
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <DraftProvider>
          <BackgroundContent>
            <RootStack initialRouteName={isOnboarded ? 'Home' : 'Onboarding'} />
          </BackgroundContent>
        </DraftProvider>
        {isReady && isOnboarded && <DeepLinkHandler />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
