import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { WEEKDAYS } from '../../utils/calendar';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';

const WEEK_COUNT = 5;

export function MonthGridSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={112} height={20} />
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <Row key={weekIndex} justify="space-between" style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <Skeleton key={weekday} shape="circle" height={22} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
