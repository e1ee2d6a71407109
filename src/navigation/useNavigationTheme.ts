import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { fontFamilies, useColors } from '~/theme';
import { darkColors } from '~/theme/colors';

// A normal weight keeps Android on the named family.
const fonts: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors === darkColors,
      fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.onSurface,
        border: colors.outline,
        notification: colors.error,
      },
    }),
    [colors],
  );
}
