import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { findLastStartedRound, listPlannedRounds } from '../../utils/board';
import type { Board } from '../../utils/boardView';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TAB_HEIGHT = 36;
const TAB_SLOP = (layout.touchTarget - TAB_HEIGHT) / 2;

/** The current courts, or a planned round by its number, which survives regenerating. */
export type RoundTab = 'current' | number;

interface RoundTabsProps {
  board: Board;
  value: RoundTab;
  onChange: (tab: RoundTab) => void;
}

export function RoundTabs({ board, value, onChange }: RoundTabsProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tabs: RoundTab[] = listPlannedRounds(board).map((round) => round.number);
  if (findLastStartedRound(board)) tabs.unshift('current');
  if (tabs.length < 2) return null;

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          hitSlop={TAB_SLOP}
          onPress={() => onChange(tab)}
          style={[
            styles.tab,
            { backgroundColor: colors[tab === value ? 'primary' : 'neutralTint'] },
          ]}
        >
          <Text variant="labelBold" color={tab === value ? 'onFill' : 'neutral'} compact>
            {tab === 'current' ? t('board.currentCourts') : t('board.round', { number: tab })}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg, marginVertical: -TAB_SLOP },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: TAB_SLOP },
  tab: {
    justifyContent: 'center',
    minHeight: TAB_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});
