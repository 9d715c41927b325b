import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplications } from '../../hooks/useApplications';
import { hasLoadFailed } from '../../utils/queryStatus';
import { QueryFallback } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';
import { ApplicationCard } from './ApplicationCard';

interface ApplicationListProps {
  sessionId: string;
  clubId: string;
}

/** For organisers. Most sessions have no application, so it takes no space while it loads. */
export function ApplicationList({ sessionId, clubId }: ApplicationListProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useApplications(sessionId);
  const applications = query.data;

  if (hasLoadFailed(query)) {
    return (
      <Column>
        <SectionHeader title={t('visitors.review.title')} />
        <QueryFallback query={query} inline />
      </Column>
    );
  }
  if (!applications?.length) return null;

  const pendingCount = applications.filter((application) => !application.isRejected).length;
  return (
    <Column>
      <SectionHeader title={t('visitors.review.title')} count={pendingCount || undefined} />
      {applications.map((application) => (
        <ApplicationCard
          key={application.player.membershipId}
          sessionId={sessionId}
          clubId={clubId}
          application={application}
        />
      ))}
    </Column>
  );
}
