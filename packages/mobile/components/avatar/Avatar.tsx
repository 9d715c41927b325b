import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_VIEW_BOX, drawAvatar, type AvatarKeys } from '../../constants/artwork/avatar';
import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { VectorArt } from '../ui/VectorArt';

interface AvatarProps {
  /** Null for a name-only member, who is shown by the initial of `displayName`. */
  avatar: AvatarKeys | null;
  displayName: string;
  size: number;
  ringColor?: string;
}

const INITIAL_SIZE_RATIO = 0.4;

function getInitial(displayName: string): string {
  return (Array.from(displayName.trim())[0] ?? '').toUpperCase();
}

/** Screen readers skip the avatar: the name beside it, or the control around it, carries the label. */
export const Avatar = memo(function Avatar({
  avatar,
  displayName,
  size,
  ringColor,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.neutralTint }]}
    >
      {avatar ? (
        <VectorArt shapes={drawAvatar(avatar)} width={size} viewBox={AVATAR_VIEW_BOX} />
      ) : (
        <Text
          variant="bodyBold"
          color="neutral"
          allowFontScaling={false}
          style={{
            fontSize: size * INITIAL_SIZE_RATIO,
            lineHeight: size * INITIAL_SIZE_RATIO * 1.4,
          }}
        >
          {getInitial(displayName)}
        </Text>
      )}
      {ringColor !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: ringColor }]} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  ring: { borderRadius: radius.full, borderWidth: 2.5 },
});
