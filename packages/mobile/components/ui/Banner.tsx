import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  detail,
  tone = 'primary',
  icon = 'info',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const actionLink = action && (
    <Touchable
      hitSlop={spacing.md}
      onPress={action.onPress}
      style={isLargeText ? styles.actionBelow : styles.actionBeside}
    >
      <Text variant="labelBold" color={tone} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="labelBold" color={tone}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        )}
        {isLargeText && actionLink}
      </View>
      {!isLargeText && actionLink}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.md,
  },
  texts: { flex: 1 },
  actionBeside: { maxWidth: '40%' },
  actionBelow: { alignSelf: 'flex-start', marginTop: spacing.xs },
  actionLabel: { textDecorationLine: 'underline' },
});
