import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RatingPoint } from '../../utils/statistics';
import { DeltaPill } from '../scoring/DeltaPill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RatingChart } from './RatingChart';

interface RatingTrendProps {
  points: RatingPoint[];
  chartHeight: number;
}

/** The rating chart under its heading and the change over `points`. */
export function RatingTrend({ points, chartHeight }: RatingTrendProps): ReactElement | null {
  const { t } = useTranslation();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  return (
    <>
      <Row justify="space-between">
        <Text role="heading" variant="bodyBold">
          {t('statistics.rating.title')}
        </Text>
        <DeltaPill delta={last.rating - first.rating} />
      </Row>
      <RatingChart points={points} height={chartHeight} />
    </>
  );
}
