import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ConnectionStep } from '~/features/onboarding/ConnectionStep';
import { PermissionStep } from '~/features/onboarding/PermissionStep';
import { ReliabilityStep } from '~/features/onboarding/ReliabilityStep';
import type { OnboardingStep } from '~/features/onboarding/StepIndicator';
import { STORAGE_FAILURE_TEXT, useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/types';
import { FADE_DURATION_MS } from '~/theme';

export function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactElement {
  const { settingsStore } = useRuntime();
  const handleError = useErrorHandler(STORAGE_FAILURE_TEXT);
  const [step, setStep] = useState<OnboardingStep>('reliability');

  function completeOnboarding(routeNames: ('Home' | 'Connections')[]): void {
    try {
      settingsStore.setState({ onboarded: true });
      navigation.reset({ routes: routeNames.map((name) => ({ name })) });
    } catch (error) {
      handleError(error);
    }
  }

  return (
    <Animated.View
      key={step}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={styles.step}
    >
      {step === 'reliability' && (
        <ReliabilityStep onComplete={() => setStep('permission')} />
      )}
      {step === 'permission' && (
        <PermissionStep onComplete={() => setStep('connection')} />
      )}
      {step === 'connection' && (
        <ConnectionStep
          onConnect={() => completeOnboarding(['Home', 'Connections'])}
          onSkip={() => completeOnboarding(['Home'])}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
