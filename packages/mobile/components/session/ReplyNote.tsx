import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SessionSummary } from '../../hooks/useSessionLists';
import type { ReplyView } from '../../utils/replyView';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ReplyPill } from './ReplyPill';

interface ReplyNoteProps {
  session: SessionSummary;
  reply: ReplyView;
  onHero: boolean;
}

/** What the buttons cannot show: a waitlist position, or that the reply is not sent yet. */
export function ReplyNote({ session, reply, onHero }: ReplyNoteProps): ReactElement | null {
  const { t } = useTranslation();
  if (!reply.isUnsent && reply.state !== 'waitlisted') return null;

  function getExplanation(): string {
    if (!reply.isUnsent) return t('session.notes.waitlisted');
    const mayBeWaitlisted = reply.isAttendanceRequested && session.capacity !== null;
    return t(mayBeWaitlisted ? 'session.notes.admissionPending' : 'session.notes.unsent');
  }

  return (
    <Row wrap aria-live="polite">
      <ReplyPill reply={reply} />
      <Text variant="caption" color={onHero ? 'onHero' : 'textSecondary'} style={styles.text}>
        {getExplanation()}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
