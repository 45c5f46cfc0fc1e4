import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { CrimsonPro_400Regular } from '@expo-google-fonts/crimson-pro/400Regular';
import { CrimsonPro_400Regular_Italic } from '@expo-google-fonts/crimson-pro/400Regular_Italic';
import { CrimsonPro_700Bold } from '@expo-google-fonts/crimson-pro/700Bold';
import { CrimsonPro_700Bold_Italic } from '@expo-google-fonts/crimson-pro/700Bold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { PirataOne_400Regular } from '@expo-google-fonts/pirata-one/400Regular';
import type { FontFamily } from '@tableside/ui/theme';
import { useFonts, type FontSource } from 'expo-font';

const FONT_SOURCES: Record<FontFamily, FontSource> = {
  Cinzel_700Bold,
  CrimsonPro_400Regular,
  CrimsonPro_400Regular_Italic,
  CrimsonPro_700Bold,
  CrimsonPro_700Bold_Italic,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  PirataOne_400Regular,
};

/** Returns true once loading has ended. If it fails, text uses the system font. */
export function useThemeFonts(): boolean {
  const [areFontsLoaded, error] = useFonts(FONT_SOURCES);
  return areFontsLoaded || error !== null;
}
