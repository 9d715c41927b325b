import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { layout, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox; without it the chip is a button. */
  selected?: boolean;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  tone = 'primary',
  icon,
  leading,
  disabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const content = selected ? tone : 'neutral';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        leading !== undefined && styles.withLeading,
        {
          backgroundColor: colors[selected ? (`${tone}Tint` as const) : 'card'],
          borderColor: colors[selected ? tone : 'border'],
        },
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size="sm" color={content} />}
      <Text variant="labelBold" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1.5,
  },
  withLeading: { paddingLeft: 6 },
  label: { flexShrink: 1 },
});
