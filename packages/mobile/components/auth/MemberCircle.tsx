import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../avatar/Avatar';
import { ShuttleMark } from '../ui/ShuttleMark';

const RING_RADIUS = 80;
const AVATAR_SIZE = 56;

const AVATARS = [
  {
    hair: 'ponytail',
    hairColor: 'darkBrown',
    skin: 'fair',
    outfit: 'tealJersey',
    parts: ['headband'],
  },
  { hair: 'spiky', hairColor: 'black', skin: 'medium', outfit: 'blueJersey', parts: [] },
  { hair: 'bob', hairColor: 'black', skin: 'light', outfit: 'roseJersey', parts: [] },
  { hair: 'side', hairColor: 'gray', skin: 'fair', outfit: 'navyPolo', parts: ['squareGlasses'] },
  { hair: 'long', hairColor: 'chestnut', skin: 'fair', outfit: 'violetTee', parts: [] },
  { hair: 'curly', hairColor: 'black', skin: 'brown', outfit: 'amberJersey', parts: [] },
];

/** The app's name as a picture: a circle (wa) of members around a shuttle (hane). */
export function MemberCircle(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.ring, { borderColor: colors.heroGraphic }]} />
      <ShuttleMark size={76} color={colors.onHero} />
      {AVATARS.map((avatar, index) => {
        const angle = (2 * Math.PI * index) / AVATARS.length;
        const transform = [
          { translateX: RING_RADIUS * Math.sin(angle) },
          { translateY: -RING_RADIUS * Math.cos(angle) },
        ];
        return (
          <View key={avatar.hair} style={[styles.member, { transform }]}>
            <Avatar avatar={avatar} displayName="" size={AVATAR_SIZE} ringColor={colors.onHero} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: 2 * RING_RADIUS + AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    width: 2 * RING_RADIUS + 4,
    height: 2 * RING_RADIUS + 4,
    borderRadius: radius.full,
    borderWidth: 4,
  },
  member: { position: 'absolute' },
});
