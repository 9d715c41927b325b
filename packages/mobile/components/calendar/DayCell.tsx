import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { layout, radius, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { findHolidayName, getDateColor } from '../../utils/calendar';
import { formatDate } from '../../utils/formatDate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface DayMark {
  key: string;
  icon: IconName;
  color: ColorName;
  /** Read out by screen readers. */
  label: string;
}

interface DayCellProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  marks: DayMark[];
  onPress: () => void;
}

const CIRCLE_SIZE = 28;
const MARK_SIZE = 10;
const MAX_MARK_COUNT = 3;

export function DayCell({ date, isToday, isSelected, marks, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const labelParts = [
    formatDate(date, language),
    isToday && t('common.today'),
    findHolidayName(date, language),
    ...marks.map((mark) => mark.label),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          isToday && [styles.today, { borderColor: colors.primaryGraphic }],
          isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
        ]}
      >
        <Text
          variant="figure"
          color={isSelected ? 'onFill' : getDateColor(date)}
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(date, language, 'dayOfMonth')}
        </Text>
      </View>
      <View style={styles.marks}>
        {marks.slice(0, MAX_MARK_COUNT).map(({ key, icon, color }) => (
          <Icon key={key} name={icon} size={MARK_SIZE} color={color} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', height: layout.touchTarget + spacing.xxs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  today: { borderWidth: 1.5 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 1, height: MARK_SIZE + 1 },
});
