import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  filled?: boolean;
  icon?: IconName;
  hasDot?: boolean;
  /** Sets `label` in the figure font. */
  figure?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  tone = 'neutral',
  filled = false,
  icon,
  hasDot = false,
  figure = false,
  style,
}: PillProps): ReactElement {
  const { colors } = useTheme();
  const background = filled ? tone : (`${tone}Tint` as const);
  const content = filled ? 'onFill' : tone;

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[content] }]} />}
      {icon && <Icon name={icon} size="xs" color={content} />}
      <Text
        variant={figure ? 'figureSmall' : 'captionBold'}
        color={content}
        numberOfLines={1}
        compact
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    paddingHorizontal: 9,
    borderRadius: radius.full,
  },
  dot: { width: 7, height: 7, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
