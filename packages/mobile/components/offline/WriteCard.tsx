import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../constants/icons';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import { useSession } from '../../hooks/useSession';
import type { QueuedWrite, RefusedWrite, WritePath } from '../../services/writeQueue/types';
import { describeWrite } from '../../utils/describeWrite';
import { formatDate } from '../../utils/formatDate';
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

function getWriteIcon(path: WritePath): IconName {
  if (path.includes('/replies/')) return 'calendarCheck';
  if (path.includes('/payments/')) return 'fee';
  return path.endsWith('/score') ? 'score' : 'court';
}

export function WriteCard({ write, onDiscard }: WriteCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const isRefused = 'errorCode' in write;
  const { data: session } = useSession(write.sessionId);
  const enqueuedAt = formatDate(new Date(write.enqueuedAt), language, 'dayWithTime');

  return (
    <Card>
      <Row gap="md">
        {!isLargeText && (
          <IconTile icon={getWriteIcon(write.path)} tone={isRefused ? 'danger' : 'warning'} />
        )}
        <Column gap="xxs" style={styles.texts}>
          <Text variant="bodyBold">{describeWrite(write, session)}</Text>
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
