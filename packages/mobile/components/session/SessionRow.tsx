import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useOwnReply } from '../../hooks/useReplies';
import type { SessionSummary } from '../../hooks/useSessionLists';
import { formatTimeRange } from '../../utils/formatDate';
import { hasStarted, isFull } from '../../utils/sessionRules';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DateTile } from './DateTile';
import { ReplyPill } from './ReplyPill';
import { cancelledStyle } from './replyStyles';

interface SessionRowProps {
  session: SessionSummary;
  title: string;
  subtitle?: string;
}

export function SessionRow({ session, title, subtitle }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const reply = useOwnReply(session);
  const { status, capacity, attendingCount } = session;

  function describeAttendance(): string | null {
    if (status === 'cancelled') return null;
    if (status === 'closed' || capacity === null || hasStarted(session, nowMs)) {
      return t('session.attendeeCount', { count: attendingCount });
    }
    if (isFull(session)) return t('session.full');
    return t('session.vacancyCount', { count: capacity - attendingCount });
  }

  const summary = [formatTimeRange(session.startTime, session.endTime), describeAttendance()];
  return (
    <ListRow
      leading={<DateTile date={session.date} />}
      title={
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="bodyBold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {status === 'cancelled' ? (
            <Pill label={t('session.cancelled')} tone={cancelledStyle.tone} />
          ) : (
            <ReplyPill reply={reply} />
          )}
        </Row>
      }
      subtitle={[summary.filter(Boolean).join(' · '), subtitle].filter(Boolean).join('\n')}
      onPress={() => router.push(`/sessions/${session.id}`)}
    />
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
