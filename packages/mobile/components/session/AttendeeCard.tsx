import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SessionDetail } from '../../hooks/useSession';
import type { RosterEntry } from '../../hooks/useSessionRoster';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AddGuestButton } from './AddGuestButton';
import { AttendeeTile } from './AttendeeTile';

interface AttendeeCardProps {
  session: SessionDetail;
  attendees: RosterEntry[];
  canAddGuest: boolean;
  getPressHandler: (entry: RosterEntry) => (() => void) | undefined;
}

/** The grid is not virtualised, so a very large session is revealed a page at a time. */
const PAGE_SIZE = 60;
const SIX_COLUMN_MIN_WIDTH = 375;

export function AttendeeCard({
  session,
  attendees,
  canAddGuest,
  getPressHandler,
}: AttendeeCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { capacity } = session;
  const count = attendees.length;
  const regularTileStyle = width >= SIX_COLUMN_MIN_WIDTH ? styles.sixth : styles.fifth;
  const tileStyle = isLargeText ? styles.third : regularTileStyle;

  return (
    <Card>
      <Row>
        <Text role="heading" variant="bodyBold" style={styles.title}>
          {t('session.states.attending')}
        </Text>
        {capacity !== null && count >= capacity && (
          <Pill label={t('session.full')} tone="primary" />
        )}
        <Text variant="figure">{capacity === null ? count : `${count} / ${capacity}`}</Text>
      </Row>
      {capacity !== null && (
        <ProgressBar progress={count / capacity} label={t('session.attendeeCount', { count })} />
      )}
      {count === 0 ? (
        <Text variant="label" color="textSecondary">
          {t(session.status === 'open' ? 'session.noAttendeesYet' : 'session.noAttendees')}
        </Text>
      ) : (
        <View style={styles.grid}>
          {attendees.slice(0, visibleCount).map((entry) => (
            <View key={entry.player.membershipId} style={tileStyle}>
              <AttendeeTile
                entry={entry}
                isViewer={entry.player.membershipId === session.myMembershipId}
                onPress={getPressHandler(entry)}
              />
            </View>
          ))}
        </View>
      )}
      {count > visibleCount && (
        <Button
          label={t('session.showMore')}
          variant="text"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {canAddGuest && <AddGuestButton sessionId={session.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  sixth: { width: '16.6%' },
  fifth: { width: '19.9%' },
  third: { width: '33.3%' },
});
