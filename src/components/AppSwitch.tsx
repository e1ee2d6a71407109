import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { spacing, useColors } from '~/theme';

type Props = {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
};

export function AppSwitch({
  value,
  onValueChange,
  accessibilityLabel,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Switch
      // The native Switch ignores `aria-label`.
      accessibilityLabel={accessibilityLabel}
      value={value}
      onValueChange={onValueChange}
      hitSlop={spacing.sm}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.switchTrack, true: colors.accent }}
    />
  );
}
