import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareImage } from '../../hooks/useShareImage';
import { useStatistics } from '../../hooks/useStatistics';
import type { Schemas } from '../../services/api/types';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { EmptyStatistics } from './StatisticsScreen';
import { YearlySummaryImage } from './YearlySummaryImage';

interface YearlySummaryScreenProps {
  club: Schemas['Club'];
}

export function YearlySummaryScreen({ club }: YearlySummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useStatistics(club.id);
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const summaries = query.data?.yearlySummaries ?? [];
  const summary = summaries.find(({ year }) => year === selectedYear) ?? summaries.at(-1);
  const { imageRef, shareImage, isSharing } = useShareImage(`hanewa-${summary?.year}.png`);

  return (
    <Screen
      title={t('statistics.year.title')}
      subtitle={club.name}
      onRefresh={query.refetch}
      footer={
        summary && (
          <Button
            label={t('statistics.year.share')}
            icon="share"
            loading={isSharing}
            onPress={shareImage}
          />
        )
      }
    >
      {summaries.length > 1 && (
        <Row wrap>
          {summaries.map(({ year }) => (
            <Chip
              key={year}
              label={String(year)}
              selected={year === summary?.year}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </Row>
      )}
      <QueryState query={query} skeleton={<Skeleton height={560} shape="card" />}>
        {({ player }) =>
          summary ? (
            <YearlySummaryImage
              ref={imageRef}
              player={player}
              clubName={club.name}
              summary={summary}
            />
          ) : (
            <EmptyStatistics />
          )
        }
      </QueryState>
    </Screen>
  );
}
