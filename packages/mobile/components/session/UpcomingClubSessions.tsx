import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useUpcomingSessions } from '../../hooks/useSessionLists';
import { formatDate } from '../../utils/formatDate';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { SessionRow } from './SessionRow';

interface UpcomingClubSessionsProps {
  clubId: string;
}

const VISIBLE_COUNT = 3;

/** A section, with its header, of the club's next sessions. */
export function UpcomingClubSessions({ clubId }: UpcomingClubSessionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useUpcomingSessions();
  const sessions = query.data?.filter((session) => session.clubId === clubId) ?? [];
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => router.push({ pathname: '/upcoming', params: { clubId } }),
  };

  return (
    <>
      <SectionHeader
        title={t('home.upcoming.title')}
        action={sessions.length > 0 ? seeAllAction : undefined}
      />
      <QueryState inline query={query} skeleton={<SkeletonList rowCount={2} />}>
        {() => (
          <ListCard>
            {sessions.slice(0, VISIBLE_COUNT).map((session) => (
              <SessionRow
                key={session.id}
                session={session}
                title={formatDate(session.date, language, 'day')}
                subtitle={session.venue}
              />
            ))}
            {sessions.length === 0 && (
              <ListRow icon="calendar" tone="neutral" title={t('home.empty.title')} />
            )}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
