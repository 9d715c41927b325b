import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { radius, shadows, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** False for rows that bring their own padding. */
  padded?: boolean;
  background?: ColorName;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  padded = true,
  background = 'card',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    {
      backgroundColor: colors[background],
      borderColor: colors[background === 'card' ? 'divider' : background],
    },
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, boxShadow: shadows.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
