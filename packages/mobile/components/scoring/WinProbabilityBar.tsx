import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface WinProbabilityBarProps {
  /** From 0 to 1. */
  teamAProbability: number;
  /** `large` sets the figures and a caption above the bar instead of beside it. */
  size?: 'small' | 'large';
}

export function WinProbabilityBar({
  teamAProbability,
  size = 'small',
}: WinProbabilityBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLarge = size === 'large';
  // Rounded once, so that the two figures always sum to 100.
  const percentA = Math.round(teamAProbability * 100);
  const percentB = 100 - percentA;
  const variant = isLarge ? 'figureLarge' : 'figure';

  const bar = (
    <View style={[styles.bar, isLarge ? styles.largeBar : styles.smallBar]}>
      <View style={{ flex: percentA, backgroundColor: colors.teamAGraphic }} />
      <View style={{ flex: percentB, backgroundColor: colors.teamBGraphic }} />
    </View>
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={t('scoring.winProbabilityLabel', { percentA, percentB })}
      gap="xs"
    >
      <Row justify="space-between">
        <Text variant={variant} color="teamA">{`${percentA}%`}</Text>
        {isLarge ? (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            compact
            style={styles.caption}
          >
            {t('scoring.winProbability')}
          </Text>
        ) : (
          bar
        )}
        <Text variant={variant} color="teamB">{`${percentB}%`}</Text>
      </Row>
      {isLarge && bar}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, borderRadius: radius.full, overflow: 'hidden' },
  caption: { flex: 1 },
  smallBar: { flex: 1, height: 6 },
  largeBar: { height: 10 },
});
