import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { fontFamilies } from '~/theme/typography';

export const FONT_SOURCES: Record<string, FontSource> = {
  [fontFamilies.regular]: Figtree_400Regular,
  [fontFamilies.semiBold]: Figtree_600SemiBold,
  [fontFamilies.bold]: Figtree_700Bold,
  [fontFamilies.extraBold]: Figtree_800ExtraBold,
  ...Ionicons.font,
};
