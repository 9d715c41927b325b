import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { useOrganisedClubs } from '../../hooks/useOrganisedClubs';
import { useUpcomingSessions } from '../../hooks/useSessionLists';
import { getMonth } from '../../utils/calendar';
import { formatDate } from '../../utils/formatDate';
import { canReply } from '../../utils/sessionRules';
import { NewSessionButton } from '../session/NewSessionButton';
import { ReplyButtons } from '../session/ReplyButtons';
import { SessionRow } from '../session/SessionRow';
import { SessionCardSkeleton } from '../session/SessionSkeletons';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';

interface UpcomingScreenProps {
  /** Limits the list to one club. */
  clubId?: string;
}

export function UpcomingScreen({ clubId }: UpcomingScreenProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const canCreate = useOrganisedClubs().length > 0;
  const query = useUpcomingSessions();
  const sessions = query.data?.filter((session) => !clubId || session.clubId === clubId) ?? [];

  if (sessions.length === 0) {
    const skeleton = [0, 1, 2].map((index) => <SessionCardSkeleton key={index} />);
    return (
      <Screen title={t('home.upcoming.title')} onRefresh={query.refetch}>
        <QueryState query={query} skeleton={skeleton}>
          {() => (
            <>
              <EmptyState
                illustration={<Illustration name="calendar" />}
                title={t('home.empty.title')}
                message={t(canCreate ? 'home.empty.organiserMessage' : 'home.empty.memberMessage')}
              />
              <NewSessionButton label={t('session.create')} size="large" />
            </>
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <ScreenFrame
      title={t('home.upcoming.title')}
      subtitle={clubId ? sessions[0]?.clubName : undefined}
    >
      <ScreenList
        data={sessions}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        renderItem={({ item: session, index }) => (
          <Column style={styles.item}>
            {getMonth(session.date) !== getMonth(sessions[index - 1]?.date ?? '') && (
              <SectionHeader title={formatDate(session.date, language, 'yearMonth')} />
            )}
            <Card padded={false} style={styles.card}>
              <SessionRow session={session} title={session.clubName} subtitle={session.venue} />
              {canReply(session, nowMs) && (
                <View style={styles.buttons}>
                  <ReplyButtons key={session.id} session={session} hasNote={false} />
                </View>
              )}
            </Card>
          </Column>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  card: { paddingVertical: spacing.xs },
  buttons: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
