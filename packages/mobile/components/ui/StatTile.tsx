import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '../../constants/colors';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string | number;
  unit?: string;
  caption?: string;
  /** Colours the whole tile. */
  tone?: Tone;
  /** Colours the value alone. */
  valueColor?: ColorName;
  size?: 'regular' | 'large';
}

/** Fills an equal share of its row. */
export function StatTile({
  label,
  value,
  unit,
  caption,
  tone,
  valueColor = tone ?? 'text',
  size = 'regular',
}: StatTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[`${tone ?? 'neutral'}Wash`] }]}>
      <Text
        variant={tone ? 'captionBold' : 'caption'}
        color={tone ?? 'textSecondary'}
        align="center"
        compact
      >
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text
          variant={size === 'large' ? 'figureDisplay' : 'figureLarge'}
          color={valueColor}
          compact
        >
          {value}
        </Text>
        {unit ? (
          <Text variant="captionBold" color={valueColor} compact>
            {unit}
          </Text>
        ) : null}
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 3,
  },
});
