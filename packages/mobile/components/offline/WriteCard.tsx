import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../constants/icons';
import { useLanguage } from '../../hooks/useLanguage';
import { useSession, type SessionDetail } from '../../hooks/useSession';
import type { QueuedWrite, RefusedWrite, WritePath } from '../../services/writeQueue/types';
import { formatDate } from '../../utils/formatDate';
import type { ReplyChoice } from '../../utils/replyView';
import { translateError } from '../../utils/translateError';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface WriteCardProps {
  write: QueuedWrite | RefusedWrite;
  onDiscard: () => void;
}

type WriteKind = 'reply' | 'score' | 'round' | 'payment';

const ICONS: Record<WriteKind, IconName> = {
  reply: 'calendarCheck',
  score: 'score',
  round: 'court',
  payment: 'fee',
};

function getWriteKind(path: WritePath): WriteKind {
  if (path.includes('/replies/')) return 'reply';
  if (path.includes('/payments/')) return 'payment';
  return path.endsWith('/score') ? 'score' : 'round';
}

/** Undefined unless `write` is the reply of someone that `session` lists. */
function findReply(
  write: QueuedWrite,
  session: SessionDetail,
): { name: string; choice: ReplyChoice } | undefined {
  if (write.path !== '/api/v1/sessions/{sessionId}/replies/{membershipId}') return undefined;
  const player = [...session.replies, ...session.unrepliedMembers].find(
    ({ membershipId }) => membershipId === write.params.path.membershipId,
  );
  return player && { name: player.displayName, choice: write.body.state };
}

export function WriteCard({ write, onDiscard }: WriteCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const kind = getWriteKind(write.path);
  const isRefused = 'errorCode' in write;
  const { data: session } = useSession(write.sessionId);
  const reply = session && findReply(write, session);
  const title = reply
    ? t('offline.reply', { name: reply.name, choice: t(`session.states.${reply.choice}`) })
    : (write.summary ?? t(`offline.kinds.${kind}`));
  const enqueuedAt = formatDate(new Date(write.enqueuedAt), language, 'dayWithTime');

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ICONS[kind]} tone={isRefused ? 'danger' : 'warning'} />
        <Column gap="xxs" style={styles.texts}>
          <Text variant="bodyBold">{title}</Text>
          {session && (
            <Text variant="caption">{`${formatDate(session.date, language)} · ${session.clubName}`}</Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t('offline.enteredAt', { time: enqueuedAt })}
          </Text>
        </Column>
        <IconButton
          icon="delete"
          color="textSecondary"
          label={t('offline.discard')}
          onPress={onDiscard}
        />
      </Row>
      {isRefused && (
        <>
          <Text variant="label" color="danger">
            {translateError({ code: write.errorCode })}
          </Text>
          <Button
            variant="tinted"
            size="small"
            label={t('offline.openBoard')}
            onPress={() => router.push(`/sessions/${write.sessionId}/board`)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
