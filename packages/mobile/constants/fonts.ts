import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { ZenMaruGothic_500Medium } from '@expo-google-fonts/zen-maru-gothic/500Medium';
import { ZenMaruGothic_700Bold } from '@expo-google-fonts/zen-maru-gothic/700Bold';

export const fontAssets = {
  ZenMaruGothic_500Medium,
  ZenMaruGothic_700Bold,
  Outfit_700Bold,
  ...MaterialCommunityIcons.font,
};
