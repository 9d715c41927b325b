import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TitleKey } from '../../constants/medals';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Medal } from './Medal';

export interface MedalGridItem {
  /** Null for a hidden title. */
  titleKey: TitleKey | null;
  isLocked?: boolean;
  isDisplayed?: boolean;
  onPress?: () => void;
}

interface MedalGridProps {
  items: MedalGridItem[];
}

export const MEDAL_ROW_LENGTH = 4;
const MEDAL_SIZE = 56;

export function MedalGrid({ items }: MedalGridProps): ReactElement {
  const columnCount = useIsLargeText() ? MEDAL_ROW_LENGTH / 2 : MEDAL_ROW_LENGTH;

  return (
    <Card padded={false} style={styles.grid}>
      {items.map((item, index) => (
        <View key={item.titleKey ?? index} style={{ width: `${100 / columnCount}%` }}>
          <MedalCell {...item} />
        </View>
      ))}
    </Card>
  );
}

function MedalCell({ titleKey, isLocked, isDisplayed, onPress }: MedalGridItem): ReactElement {
  const { t } = useTranslation();
  const name = titleKey ? t(`titles.catalogue.${titleKey}.name`) : t('titles.hiddenName');
  const visibleLabel = isLocked ? t('titles.lockedLabel', { name }) : name;
  const content = (
    <>
      <Medal titleKey={titleKey} size={MEDAL_SIZE} isLocked={isLocked} />
      <Text variant="caption" color={isLocked ? 'textSecondary' : 'text'} align="center">
        {name}
      </Text>
      {isDisplayed && <Pill label={t('titles.displayed')} tone="warning" />}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={styles.cell}>
        {content}
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={titleKey ? visibleLabel : t('titles.hiddenLabel')}
      style={styles.cell}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  cell: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
});
