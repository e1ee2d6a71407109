import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorRole,
  getMaxFontScale,
  type TextVariant,
  typography,
  useColors,
} from '~/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Gives every digit the same width, for countdowns. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
