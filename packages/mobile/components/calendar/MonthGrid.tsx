import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import {
  getMonth,
  getSampleDay,
  getWeekdayColor,
  listWeeks,
  shiftMonth,
  WEEKDAYS,
} from '../../utils/calendar';
import { formatDate } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { DayCell, type DayMark } from './DayCell';

interface MonthGridProps {
  /** `YYYY-MM`. */
  month: string;
  onMonthChange: (month: string) => void;
  today: string;
  selectedDates: readonly string[];
  onDatePress: (date: string) => void;
  marksByDate?: ReadonlyMap<string, DayMark[]>;
}

export function MonthGrid({
  month,
  onMonthChange,
  today,
  selectedDates,
  onDatePress,
  marksByDate,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const thisMonthAction = {
    label: t('home.calendar.thisMonth'),
    onPress: () => onMonthChange(getMonth(today)),
  };

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-live="polite" variant="subheading" compact style={styles.title}>
          {formatDate(month, language, 'yearMonth')}
        </Text>
        {month !== getMonth(today) &&
          (isLargeText ? (
            <IconButton icon="undo" color="primary" {...thisMonthAction} />
          ) : (
            <Button variant="text" size="small" {...thisMonthAction} />
          ))}
        <IconButton
          icon="back"
          color="textSecondary"
          label={t('home.calendar.previousMonth')}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <IconButton
          icon="forward"
          color="textSecondary"
          label={t('home.calendar.nextMonth')}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="captionBold"
            color={getWeekdayColor(weekday) ?? 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatDate(getSampleDay(weekday), language, 'weekday')}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              {getMonth(date) === month && (
                <DayCell
                  date={date}
                  isToday={date === today}
                  isSelected={selectedDates.includes(date)}
                  marks={marksByDate?.get(date) ?? []}
                  onPress={() => onDatePress(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  title: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
