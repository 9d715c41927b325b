import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, shadows, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label: string;
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'tab' | 'radio';
  onHero?: boolean;
}

const TRACK_PADDING = 3;

const pageColors = { track: 'track', thumb: 'card', active: 'primary', idle: 'neutral' } as const;
const heroColors = { track: 'heroInset', thumb: 'onHero', active: 'hero', idle: 'onHero' } as const;

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  role = 'radio',
  onHero = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { track, thumb, active, idle } = onHero ? heroColors : pageColors;

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isLargeText ? styles.contentWidth : styles.equalWidth,
              isSelected && { backgroundColor: colors[thumb], boxShadow: shadows.card },
            ]}
          >
            <Text variant="labelBold" color={isSelected ? active : idle} align="center" compact>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radius.button },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    justifyContent: 'center',
    minHeight: layout.touchTarget - 2 * TRACK_PADDING,
    padding: spacing.xs,
    borderRadius: radius.button - TRACK_PADDING,
  },
});
