import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { fontFamilies } from '@/styles/typography';

/** The argument of `useFonts`. Importing from a package root would bundle all of its fonts. */
export const FONT_SOURCES: Record<string, FontSource> = {
  [fontFamilies.medium]: Barlow_500Medium,
  [fontFamilies.semiBold]: Barlow_600SemiBold,
  [fontFamilies.bold]: Barlow_700Bold,
  [fontFamilies.condensedSemiBold]: BarlowCondensed_600SemiBold,
  [fontFamilies.condensedBold]: BarlowCondensed_700Bold,
  ...Ionicons.font,
};
