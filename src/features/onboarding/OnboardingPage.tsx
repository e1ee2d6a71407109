import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Screen } from '~/components/Screen';
import {
  type OnboardingStep,
  StepIndicator,
} from '~/features/onboarding/StepIndicator';
import {
  Character,
  type CharacterPose,
} from '~/features/room/character/Character';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { spacing } from '~/theme';

type Props = {
  step: OnboardingStep;
  pose: CharacterPose;
  title: string;
  message: string;
  buttons: ReactNode;
  children?: ReactNode;
};

export function OnboardingPage({
  step,
  pose,
  title,
  message,
  buttons,
  children,
}: Props): ReactElement {
  const isCompact = useCompactWindow();
  const footer = (
    <>
      <StepIndicator currentStep={step} />
      {buttons}
    </>
  );

  return (
    <Screen hasHeader={false} isFooterPinned={false} footer={footer}>
      <View style={styles.introduction}>
        <Character pose={pose} size={isCompact ? 104 : 190} />
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'largeTitle'}
          isCentered
        >
          {title}
        </AppText>
        <AppText
          variant={isCompact ? 'callout' : 'body'}
          color="onSurfaceVariant"
          isCentered
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  message: { maxWidth: 320 },
});
