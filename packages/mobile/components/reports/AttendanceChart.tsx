import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import type { ActivitySummary } from '../../hooks/useReports';
import { useTheme } from '../../hooks/useTheme';
import { createAttendanceBars, MAX_BAR_COUNT } from '../../utils/activityChart';
import { Column, Row } from '../ui/Stack';
import { ImageText } from './ImageText';

const CHART_HEIGHT = 64;
const MAX_LABEL_COUNT = 7;
const LABEL_WIDTH = 44;

interface AttendanceChartProps {
  sessions: ActivitySummary['sessions'];
}

export function AttendanceChart({ sessions }: AttendanceChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { grouping, bars } = createAttendanceBars(sessions, useLanguage());
  const maxCount = Math.max(1, ...bars.map(({ attendeeCount }) => attendeeCount));
  const hasPeak = bars.some(({ attendeeCount }) => attendeeCount < maxCount);
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);

  return (
    <Column gap="xs">
      <ImageText variant="captionBold" color="textSecondary">
        {t(`reports.activity.chartTitle.${grouping}`)}
      </ImageText>
      <Row gap="xxs" align="flex-end">
        {bars.map(({ key, label, attendeeCount }, index) => {
          const isPeak = hasPeak && attendeeCount === maxCount;
          return (
            <View
              key={key}
              accessible
              aria-label={`${label}: ${attendeeCount}`}
              style={styles.column}
            >
              {bars.length <= MAX_BAR_COUNT && (
                <ImageText variant="figureSmall" color="text" align="center" style={styles.label}>
                  {attendeeCount}
                </ImageText>
              )}
              <View
                style={[
                  styles.bar,
                  {
                    height: (CHART_HEIGHT * attendeeCount) / maxCount,
                    backgroundColor: isPeak ? colors.gold : colors.primaryGraphic,
                  },
                ]}
              />
              <ImageText
                variant="caption"
                color="textSecondary"
                align="center"
                style={styles.label}
              >
                {index % labelInterval === 0 ? label : '\u00a0'}
              </ImageText>
            </View>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  bar: { width: '75%', maxWidth: 40, minHeight: 2, borderRadius: radius.sm },
  // A label may be wider than its column, and then overlaps the unlabelled neighbours.
  label: { width: LABEL_WIDTH, minWidth: LABEL_WIDTH },
});
