import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';

import { FONTS } from './tokens';

export const FONT_FILES = {
  ...MaterialCommunityIcons.font,
  [FONTS.regular]: Barlow_400Regular,
  [FONTS.semibold]: Barlow_600SemiBold,
  [FONTS.bold]: Barlow_700Bold,
  [FONTS.condensed]: BarlowCondensed_700Bold,
};
