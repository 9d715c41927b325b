import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportPeriod } from '../../hooks/useReportPeriod';
import { useActivitySummary } from '../../hooks/useReports';
import { useShareImage } from '../../hooks/useShareImage';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SwitchRow } from '../ui/SwitchRow';
import { ActivityImage } from './ActivityImage';
import { NoSessionsState } from './NoSessionsState';
import { PeriodPicker } from './PeriodPicker';
import { SummaryImageSkeleton } from './SummaryImage';

export function ActivitySkeleton(): ReactElement {
  return <SummaryImageSkeleton height={470} />;
}

export function ActivityScreen({ club, heading }: ClubToolProps): ReactElement {
  const { t } = useTranslation();
  const period = useReportPeriod(club.id);
  const [showsNames, setShowsNames] = useState(true);
  const query = useActivitySummary(club.id, period.range);
  const { imageRef, shareImage, isSharing } = useShareImage(`${club.name}_${period.label}.png`);
  const hasSessions = query.data !== undefined && query.data.sessions.length > 0;

  return (
    <Screen
      {...heading}
      onRefresh={query.refetch}
      toolbar={<PeriodPicker period={period} />}
      footer={
        hasSessions && (
          <Button
            label={t('reports.activity.share')}
            icon="share"
            loading={isSharing}
            onPress={shareImage}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<ActivitySkeleton />}>
        {(summary) =>
          hasSessions ? (
            <>
              <ActivityImage
                ref={imageRef}
                clubName={club.name}
                periodLabel={period.label}
                summary={showsNames ? summary : { ...summary, topAttendees: [] }}
              />
              <ListCard>
                <SwitchRow
                  title={t('reports.activity.showNames')}
                  subtitle={t('reports.activity.showNamesHint')}
                  value={showsNames}
                  onChange={setShowsNames}
                />
              </ListCard>
            </>
          ) : (
            <NoSessionsState period={period} />
          )
        }
      </QueryState>
    </Screen>
  );
}
