import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivitySummary } from '../../hooks/useReports';
import { ProLock } from '../pro/ProLock';
import { ActivityImage } from './ActivityImage';

const SAMPLE_SUMMARY: ActivitySummary = {
  sessions: [
    { date: '2026-04-05', attendeeCount: 12 },
    { date: '2026-04-12', attendeeCount: 15 },
    { date: '2026-04-19', attendeeCount: 18 },
    { date: '2026-04-26', attendeeCount: 14 },
  ],
  playerCount: 24,
  gameCount: 56,
  rallyCount: 2072,
  topAttendees: [],
};

export function ActivityLock(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProLock
      scope="club"
      icon="image"
      title={t('reports.activity.lock.title')}
      description={t('reports.activity.lock.description')}
      benefits={[
        t('reports.activity.lock.figures'),
        t('reports.activity.lock.chart'),
        t('reports.activity.lock.topAttendees'),
      ]}
    >
      <ActivityImage
        clubName={t('reports.activity.lock.sampleClub')}
        periodLabel={t('reports.period.labels.all')}
        summary={SAMPLE_SUMMARY}
      />
    </ProLock>
  );
}
