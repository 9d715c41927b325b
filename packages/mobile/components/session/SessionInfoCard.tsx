import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useOwnReply } from '../../hooks/useReplies';
import type { SessionDetail } from '../../hooks/useSession';
import { formatTimeRange } from '../../utils/formatDate';
import { formatYen } from '../../utils/formatNumber';
import { isOrganiser } from '../../utils/roles';
import { canReply, getStandardFee, hasStarted } from '../../utils/sessionRules';
import { PushPrompt } from '../notifications/PushPrompt';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { ApplicationStatusCard } from '../visitors/ApplicationStatusCard';
import { ReplyButtons } from './ReplyButtons';
import { ReplyPill } from './ReplyPill';

interface SessionInfoCardProps {
  session: SessionDetail;
}

/** When, where and for how much, with the viewer's own reply. */
export function SessionInfoCard({ session }: SessionInfoCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const nowMs = useNow();
  const reply = useOwnReply(session);
  const { status, myReply, visitorFee } = session;
  const isVisitor = session.myRole === 'visitor';
  const isUpcoming = status === 'open' && !hasStarted(session, nowMs);
  const expectsNotifications = reply.state === 'attending' || reply.state === 'waitlisted';

  function getClosedMessage(): string {
    if (status !== 'closed') return t('session.banners.repliesClosed');
    return t(isOrganiser(session.myRole) ? 'session.banners.reopenHint' : 'session.banners.closed');
  }

  return (
    <>
      {status === 'cancelled' && (
        <Banner tone="danger" icon="calendarCancel" message={t('session.banners.cancelled')} />
      )}
      <Card>
        <Column gap="xxs">
          <Text variant="figureDisplay">{formatTimeRange(session.startTime, session.endTime)}</Text>
          <Row gap="xs">
            <Icon name="venue" size="sm" color="textSecondary" />
            <Text variant="label" color="neutral" selectable style={styles.fill}>
              {session.venue}
            </Text>
          </Row>
          {!isVisitor && visitorFee !== null && (
            <Row gap="xs">
              <Icon name="visitor" size="sm" color="textSecondary" />
              <Text variant="label" color="neutral" style={styles.fill}>
                {t('session.visitorFeeCaption', { fee: formatYen(visitorFee) })}
              </Text>
            </Row>
          )}
        </Column>
        <Row align="stretch">
          <StatTile
            label={t('session.fields.courtCount')}
            value={session.courtCount}
            unit={t('session.units.courts')}
          />
          <StatTile
            label={t(
              session.isCoveredByDues && !isVisitor
                ? 'session.coveredByDues'
                : 'session.fields.fee',
            )}
            value={formatYen(getStandardFee(session, session.myRole))}
          />
          <StatTile
            label={t(session.hasDeuce ? 'session.game' : 'session.noDeuce')}
            value={session.targetPoints}
            unit={t('session.units.points')}
          />
        </Row>
        {session.notes !== '' && (
          <Text variant="label" selectable>
            {session.notes}
          </Text>
        )}
        {canReply(session, nowMs) && <ReplyButtons session={session} />}
        {!canReply(session, nowMs) && !isVisitor && status !== 'cancelled' && (
          <Row wrap>
            <ReplyPill reply={reply} />
            <Text
              variant="caption"
              color="textSecondary"
              style={isLargeText ? styles.fullWidth : styles.fill}
            >
              {getClosedMessage()}
            </Text>
          </Row>
        )}
        {isVisitor && myReply && status !== 'cancelled' && (
          <ApplicationStatusCard
            sessionId={session.id}
            state={myReply.state}
            canWithdraw={isUpcoming}
          />
        )}
      </Card>
      {isUpcoming && expectsNotifications && <PushPrompt />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, fullWidth: { width: '100%' } });
