import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AVATAR_VIEW_BOX, drawAvatar, type AvatarKeys } from '../../constants/artwork/avatar';
import { layout, radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import {
  applyOption,
  isOptionSelected,
  type AvatarCategory,
  type AvatarOption,
} from '../../utils/avatarOptions';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VectorArt } from '../ui/VectorArt';

interface AvatarOptionTileProps {
  avatar: AvatarKeys;
  category: AvatarCategory;
  option: AvatarOption;
  isLocked: boolean;
  onPress: () => void;
}

const PHONE_THUMBNAIL_SIZE = 64;
const TABLET_THUMBNAIL_SIZE = 104;

export function AvatarOptionTile({
  avatar,
  category,
  option,
  isLocked,
  onPress,
}: AvatarOptionTileProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const isTablet = useWindowDimensions().width >= layout.tabletBreakpoint;
  const names: Record<string, string> = t(`avatar.options.${category}`, { returnObjects: true });
  const name = names[option.key];
  const isSelected = isOptionSelected(avatar, category, option.key);
  // Accessories would hide the option that the thumbnail is meant to show.
  const thumbnail = applyOption({ ...avatar, parts: [] }, category, option.key);

  return (
    <Touchable
      role={category === 'parts' ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      aria-label={isLocked ? t('avatar.lockedOption', { name }) : name}
      onPress={onPress}
      style={[styles.tile, { width: isLargeText ? '50%' : '25%' }]}
    >
      <View style={[styles.frame, isSelected && { borderColor: colors.primary }]}>
        <View style={styles.thumbnail}>
          <VectorArt
            shapes={drawAvatar(thumbnail)}
            width={isTablet ? TABLET_THUMBNAIL_SIZE : PHONE_THUMBNAIL_SIZE}
            viewBox={AVATAR_VIEW_BOX}
          />
        </View>
        {(isSelected || option.isPro) && (
          <View
            style={[styles.badge, { backgroundColor: isSelected ? colors.primary : colors.violet }]}
          >
            <Icon
              name={isSelected ? 'check' : isLocked ? 'lock' : 'pro'}
              size="xs"
              color="onFill"
            />
          </View>
        )}
      </View>
      <Text
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'primary' : 'textSecondary'}
        align="center"
        numberOfLines={2}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xxs },
  frame: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.sheet,
  },
  thumbnail: { borderRadius: radius.card, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
  },
});
