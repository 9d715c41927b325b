import createIconSet from '@expo/vector-icons/createIconSet';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { ZenMaruGothic_500Medium } from '@expo-google-fonts/zen-maru-gothic/500Medium';
import { ZenMaruGothic_700Bold } from '@expo-google-fonts/zen-maru-gothic/700Bold';

import { iconGlyphs } from './icons';

export const IconSet = createIconSet(
  iconGlyphs,
  'material-community',
  require('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
);

export const fontAssets = {
  ZenMaruGothic_500Medium,
  ZenMaruGothic_700Bold,
  Outfit_700Bold,
  ...IconSet.font,
};
