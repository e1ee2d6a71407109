import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '~/theme';

const STEPS = ['reliability', 'permission', 'connection'] as const;

export type OnboardingStep = (typeof STEPS)[number];

export function StepIndicator({
  currentStep,
}: {
  currentStep: OnboardingStep;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`Step ${STEPS.indexOf(currentStep) + 1} of ${STEPS.length}`}
      style={styles.row}
    >
      {STEPS.map((step) => (
        <View
          key={step}
          style={[styles.dot, step === currentStep && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: spacing.sm,
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  currentDot: { width: 20, backgroundColor: colors.accent },
}));
