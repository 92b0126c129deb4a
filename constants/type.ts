import { Alegreya_400Regular } from '@expo-google-fonts/alegreya/400Regular';
import { Alegreya_400Regular_Italic } from '@expo-google-fonts/alegreya/400Regular_Italic';
import { Alegreya_700Bold } from '@expo-google-fonts/alegreya/700Bold';
import { Alegreya_700Bold_Italic } from '@expo-google-fonts/alegreya/700Bold_Italic';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_400Regular_Italic } from '@expo-google-fonts/nunito/400Regular_Italic';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_700Bold_Italic } from '@expo-google-fonts/nunito/700Bold_Italic';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Platform, type TextStyle } from 'react-native';

export const fontFiles = {
  Alegreya_400Regular,
  Alegreya_400Regular_Italic,
  Alegreya_700Bold,
  Alegreya_700Bold_Italic,
  Nunito_400Regular,
  Nunito_400Regular_Italic,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_700Bold_Italic,
  Nunito_800ExtraBold,
};

/** One family for each weight and style: given a weight, Android falls back to its own font. */
export const face = {
  regular: 'Nunito_400Regular',
  italic: 'Nunito_400Regular_Italic',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  boldItalic: 'Nunito_700Bold_Italic',
  heavy: 'Nunito_800ExtraBold',
  lore: 'Alegreya_400Regular',
  loreItalic: 'Alegreya_400Regular_Italic',
  loreBold: 'Alegreya_700Bold',
  loreBoldItalic: 'Alegreya_700Bold_Italic',
} satisfies Record<string, keyof typeof fontFiles>;

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const lettering = {
  display: { fontFamily: face.heavy, fontSize: 34, lineHeight: 42, letterSpacing: -0.4 },
  title: { fontFamily: face.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.2 },
  heading: { fontFamily: face.heavy, fontSize: 21, lineHeight: 27 },
  smallHeading: { fontFamily: face.heavy, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: face.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: face.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: face.bold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: face.bold, fontSize: 14, lineHeight: 19 },
  smallControl: { fontFamily: face.bold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: face.semibold, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: face.heavy, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: face.heavy, fontSize: 11, lineHeight: 15 },
  capitals: {
    fontFamily: face.heavy,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  loreTitle: { fontFamily: face.loreBold, fontSize: 28, lineHeight: 34 },
  loreHeading: { fontFamily: face.loreBold, fontSize: 21, lineHeight: 26 },
  lore: { fontFamily: face.lore, fontSize: 19, lineHeight: 28 },
} satisfies Record<string, TextStyle>;

export type Lettering = keyof typeof lettering;

/** Titles are large already, so they follow the device's text size less far than small print. */
export const GROWTH_LIMIT = { title: 1.3, print: 1.8 } as const;
