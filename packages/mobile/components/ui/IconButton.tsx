import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { layout, radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  hasBadge?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  hasBadge = false,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size="lg" color={color} />
      {hasBadge && <View style={[styles.badge, { backgroundColor: colors.dangerGraphic }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  badge: { position: 'absolute', top: 9, right: 9, width: 9, height: 9, borderRadius: radius.full },
});
