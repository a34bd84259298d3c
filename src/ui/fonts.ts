import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';

export const FONT_ASSETS = { Outfit_400Regular, Outfit_600SemiBold, Outfit_800ExtraBold };

// Android needs one family name per weight.
export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;
