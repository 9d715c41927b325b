import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareImage } from '../../hooks/useShareImage';
import { useStatistics } from '../../hooks/useStatistics';
import type { Schemas } from '../../services/api/types';
import { PeriodStepper } from '../reports/PeriodStepper';
import { SummaryImageSkeleton } from '../reports/SummaryImage';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { EmptyStatistics } from './StatisticsScreen';
import { YearlySummaryImage } from './YearlySummaryImage';

interface YearlySummaryScreenProps {
  club: Schemas['Club'];
}

export function YearlySummarySkeleton(): ReactElement {
  return <SummaryImageSkeleton height={608} />;
}

export function YearlySummaryScreen({ club }: YearlySummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useStatistics(club.id);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const summaries = query.data?.yearlySummaries ?? [];
  const index = Math.min(selectedIndex ?? Infinity, summaries.length - 1);
  const summary = summaries[index];
  const { imageRef, shareImage, isSharing } = useShareImage(`hanewa-${summary?.year}.png`);

  return (
    <Screen
      title={t('statistics.year.title')}
      subtitle={club.name}
      onRefresh={query.refetch}
      toolbar={
        summaries.length > 1 && (
          <PeriodStepper
            label={t('reports.period.labels.year', { year: summary?.year })}
            hasPrevious={index > 0}
            hasNext={index < summaries.length - 1}
            onStep={(direction) => setSelectedIndex(index + direction)}
          />
        )
      }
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
      <QueryState query={query} skeleton={<YearlySummarySkeleton />}>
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
