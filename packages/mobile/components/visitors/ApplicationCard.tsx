import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useApproveApplication, useRejectApplication } from '../../hooks/useApplications';
import { useSetApplicantBlocked } from '../../hooks/useModeration';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ApplicationStatePill } from './ApplicationState';

interface ApplicationCardProps {
  sessionId: string;
  clubId: string;
  application: Schemas['Application'];
}

const AVATAR_SIZE = 44;

export function ApplicationCard({
  sessionId,
  clubId,
  application,
}: ApplicationCardProps): ReactElement {
  const { player, message, visitCount, isRejected } = application;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const approve = useApproveApplication(sessionId, player);
  const reject = useRejectApplication(sessionId, player.membershipId);
  const setBlocked = useSetApplicantBlocked(clubId);
  const [confirmation, setConfirmation] = useState<'reject' | 'block' | null>(null);
  const closeConfirmation = (): void => setConfirmation(null);
  const name = player.displayName;
  const visits =
    visitCount === 0
      ? t('visitors.review.firstVisit')
      : t('visitors.review.visitCount', { count: visitCount });

  return (
    <Card>
      <Row gap="md">
        <Avatar avatar={player.avatar} displayName={name} size={AVATAR_SIZE} />
        <Column gap="xxs" style={styles.fill}>
          <PlayerName player={player} />
          <Text variant="caption" color="textSecondary">
            {player.gender === 'unspecified'
              ? visits
              : `${t(`common.gender.${player.gender}`)} · ${visits}`}
          </Text>
        </Column>
        {isRejected && <ApplicationStatePill state="rejected" />}
        <IconButton
          icon="block"
          color="textSecondary"
          label={t('visitors.blockApplicant.action', { name })}
          onPress={() => setConfirmation('block')}
        />
      </Row>
      {message !== '' && (
        <Text
          variant="label"
          selectable
          style={[styles.message, { backgroundColor: colors.inset }]}
        >
          {message}
        </Text>
      )}
      <Row align="stretch">
        {!isRejected && (
          <Button
            label={t('visitors.review.reject')}
            accessibilityLabel={t('visitors.review.rejectLabel', { name })}
            variant="secondary"
            size="small"
            style={styles.fill}
            onPress={() => setConfirmation('reject')}
          />
        )}
        <Button
          label={t('visitors.review.approve')}
          accessibilityLabel={t('visitors.review.approveLabel', { name })}
          icon="check"
          variant={isRejected ? 'secondary' : 'filled'}
          size="small"
          style={styles.fill}
          loading={approve.isPending}
          onPress={() => approve.mutate()}
        />
      </Row>
      <ConfirmSheet
        visible={confirmation === 'reject'}
        onClose={closeConfirmation}
        title={t('visitors.review.rejectTitle', { name })}
        message={t('visitors.review.rejectMessage')}
        confirmLabel={t('visitors.review.reject')}
        destructive
        loading={reject.isPending}
        onConfirm={() => reject.mutate(undefined, { onSuccess: closeConfirmation })}
      />
      <ConfirmSheet
        visible={confirmation === 'block'}
        onClose={closeConfirmation}
        title={t('visitors.blockApplicant.title', { name })}
        message={t('visitors.blockApplicant.message')}
        confirmLabel={t('visitors.block')}
        destructive
        loading={setBlocked.isPending}
        onConfirm={() =>
          setBlocked.mutate(
            { id: player.membershipId, isBlocked: true },
            { onSuccess: closeConfirmation },
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { padding: spacing.md, borderRadius: radius.md, overflow: 'hidden' },
});
