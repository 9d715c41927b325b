import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { typography } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { calculateTicks, sampleEvenly } from '../../utils/chart';
import { formatDate } from '../../utils/formatDate';
import type { RatingPoint } from '../../utils/statistics';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface RatingChartProps {
  /** At least two, in play order. */
  points: RatingPoint[];
  height: number;
}

const AXIS_WIDTH = 38;
const PLOT_INSET = 8;
/** About one per point of a phone's width; more would not be visible. */
const MAX_POINT_COUNT = 300;
const DATE_LABEL_COUNT = 3;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export function RatingChart({ points, height }: RatingChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const [width, setWidth] = useState(0);

  const ratings = sampleEvenly(points, MAX_POINT_COUNT).map((point) => point.rating);
  const ticks = calculateTicks(Math.min(...ratings), Math.max(...ratings));
  const [lowestTick, highestTick] = [Math.min(...ticks), Math.max(...ticks)];
  const [right, bottom] = [width - PLOT_INSET, height - PLOT_INSET];
  const lastRating = ratings.at(-1) ?? lowestTick;

  const scaleX = (index: number): number =>
    AXIS_WIDTH + (index / (ratings.length - 1)) * (right - AXIS_WIDTH);
  const scaleY = (rating: number): number =>
    bottom - ((rating - lowestTick) / (highestTick - lowestTick)) * (bottom - PLOT_INSET);
  const line = ratings.map((rating, index) => `${scaleX(index)},${scaleY(rating)}`).join(' ');

  const dates = sampleEvenly(points, DATE_LABEL_COUNT).map((point) => point.date);
  const times = dates.map((date) => Date.parse(date));
  const dateStyle = Math.max(...times) - Math.min(...times) > YEAR_MS ? 'full' : 'day';

  return (
    <View
      accessible
      role="img"
      aria-label={t('statistics.rating.chartLabel', { from: ratings[0], to: lastRating })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            <Polygon
              points={`${AXIS_WIDTH},${bottom} ${line} ${right},${bottom}`}
              fill={colors.chartArea}
            />
            {ticks.map((tick) => (
              <G key={tick} transform={`translate(0 ${scaleY(tick)})`}>
                <Line x1={AXIS_WIDTH} x2={right} stroke={colors.chartGrid} strokeDasharray="3 4" />
                <SvgText
                  dy={4}
                  fill={colors.textSecondary}
                  fontFamily={typography.figureSmall.fontFamily}
                  fontSize={typography.figureSmall.fontSize}
                >
                  {tick}
                </SvgText>
              </G>
            ))}
            <Polyline
              points={line}
              fill="none"
              stroke={colors.chartLine}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={right}
              cy={scaleY(lastRating)}
              r={5}
              fill={colors.chartLine}
              stroke={colors.card}
              strokeWidth={2}
            />
          </Svg>
        )}
      </View>
      <Row justify="space-between" wrap style={styles.dates}>
        {dates.map((date, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {date === dates[index - 1] ? '' : formatDate(date, language, dateStyle)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { marginLeft: AXIS_WIDTH },
});
