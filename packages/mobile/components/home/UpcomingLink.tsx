import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { useReplyResolver } from '../../hooks/useReplies';
import type { SessionSummary } from '../../hooks/useSessionLists';
import { getChoice } from '../../utils/replyView';
import { canReply } from '../../utils/sessionRules';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

interface UpcomingLinkProps {
  sessions: SessionSummary[];
}

export function UpcomingLink({ sessions }: UpcomingLinkProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const resolveReply = useReplyResolver();
  const unrepliedCount = sessions.filter(
    (session) =>
      canReply(session, nowMs) &&
      getChoice(resolveReply(session.id, session.myMembershipId, session.myReply)) === null,
  ).length;

  return (
    <ListCard>
      <ListRow
        icon="calendarCheck"
        title={t('home.upcoming.replyToAll')}
        trailing={
          unrepliedCount > 0 && (
            <Pill tone="warning" label={t('home.upcoming.unreplied', { count: unrepliedCount })} />
          )
        }
        onPress={() => router.push('/upcoming')}
      />
    </ListCard>
  );
}
