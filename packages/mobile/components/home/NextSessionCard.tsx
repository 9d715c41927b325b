import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveSummary } from '../../hooks/useLiveSummary';
import { useNow } from '../../hooks/useNow';
import { useOwnReply } from '../../hooks/useReplies';
import type { SessionSummary } from '../../hooks/useSessionLists';
import { useTheme } from '../../hooks/useTheme';
import { formatDate, formatTimeRange } from '../../utils/formatDate';
import { formatYen } from '../../utils/formatNumber';
import { canReply, countDaysUntil, getStandardFee, hasStarted } from '../../utils/sessionRules';
import { Avatar } from '../avatar/Avatar';
import { ReplyButtons } from '../session/ReplyButtons';
import { ReplyPill } from '../session/ReplyPill';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { ShuttleMark } from '../ui/ShuttleMark';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface NextSessionCardProps {
  session: SessionSummary;
}

const PREVIEW_AVATAR_COUNT = 3;

export function NextSessionCard({ session }: NextSessionCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const language = useLanguage();
  const nowMs = useNow();
  const reply = useOwnReply(session);
  const attendees = useLiveSummary(session)?.replies.filter(({ state }) => state === 'attending');

  const dayName =
    [t('common.today'), t('common.tomorrow')][countDaysUntil(session, nowMs)] ??
    formatDate(session.date, language);
  const fee = getStandardFee(session, session.myRole);
  const isPlaying = hasStarted(session, nowMs) && reply.state === 'attending';

  return (
    <Card background="hero">
      <View aria-hidden style={styles.watermark}>
        <ShuttleMark size={132} color={colors.heroGraphic} />
      </View>
      <Touchable onPress={() => router.push(`/sessions/${session.id}`)} style={styles.summary}>
        <Row>
          <Pill label={dayName} tone="primary" />
          <Text
            variant="labelBold"
            color="onHero"
            numberOfLines={isLargeText ? 2 : 1}
            style={styles.fill}
          >
            {session.clubName}
          </Text>
          <Icon name="forward" color="onHero" />
        </Row>
        <Row align="baseline" wrap>
          <Text variant="figureDisplay" color="onHero">
            {formatTimeRange(session.startTime, session.endTime)}
          </Text>
          {fee > 0 && (
            <Text variant="figure" color="onHero">
              {formatYen(fee)}
            </Text>
          )}
        </Row>
        <Row gap="xs">
          <Icon name="venue" size="sm" color="onHero" />
          <Text
            variant="label"
            color="onHero"
            numberOfLines={isLargeText ? 4 : 2}
            style={styles.fill}
          >
            {session.venue}
          </Text>
          {!isLargeText && (
            <View style={styles.avatars}>
              {attendees?.slice(0, PREVIEW_AVATAR_COUNT).map((attendee) => (
                <View
                  key={attendee.membershipId}
                  style={[styles.avatar, { borderColor: colors.hero }]}
                >
                  <Avatar avatar={attendee.avatar} displayName={attendee.displayName} size={24} />
                </View>
              ))}
            </View>
          )}
          <Text variant="captionBold" color="onHero">
            {session.capacity === null
              ? t('session.attendeeCount', { count: session.attendingCount })
              : `${session.attendingCount}/${session.capacity}`}
          </Text>
        </Row>
      </Touchable>
      {isPlaying && (
        <Button
          label={t('home.openBoard')}
          icon="shuttle"
          variant="heroFilled"
          size="small"
          onPress={() => router.push(`/sessions/${session.id}/board`)}
        />
      )}
      {!isPlaying && canReply(session, nowMs) && <ReplyButtons session={session} onHero />}
      {!isPlaying && !canReply(session, nowMs) && (
        <Row>
          <ReplyPill reply={reply} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  watermark: {
    position: 'absolute',
    top: -spacing.xxxl,
    right: -spacing.lg,
    transform: [{ rotate: '-32deg' }],
  },
  summary: { gap: spacing.xs },
  fill: { flex: 1 },
  avatars: { flexDirection: 'row', paddingLeft: spacing.sm },
  avatar: { marginLeft: -spacing.sm, borderRadius: radius.full, borderWidth: 2 },
});
