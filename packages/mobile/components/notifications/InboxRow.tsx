import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import type { InboxItem } from '../../hooks/useInbox';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { useSelectedClubStore } from '../../store/selectedClubStore';
import { formatDate } from '../../utils/formatDate';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface InboxRowProps {
  item: InboxItem;
}

const APPEARANCES: Record<InboxItem['type'], { icon: IconName; tone: Tone }> = {
  promotion: { icon: 'promotion', tone: 'success' },
  memberPromoted: { icon: 'promotion', tone: 'violet' },
  sessionCreated: { icon: 'calendarAdd', tone: 'primary' },
  sessionChanged: { icon: 'calendarEdit', tone: 'warning' },
  sessionCancelled: { icon: 'calendarCancel', tone: 'danger' },
  eveningBefore: { icon: 'moon', tone: 'blue' },
  morningOf: { icon: 'sunrise', tone: 'orange' },
  nudge: { icon: 'nudge', tone: 'warning' },
  paymentReminder: { icon: 'fee', tone: 'danger' },
  applicationReceived: { icon: 'visitor', tone: 'violet' },
  applicationApproved: { icon: 'approve', tone: 'success' },
  applicationWaitlisted: { icon: 'waitlisted', tone: 'violet' },
  applicationRejected: { icon: 'removePerson', tone: 'neutral' },
  claimRequested: { icon: 'merge', tone: 'primary' },
  claimApproved: { icon: 'merge', tone: 'success' },
};

export function InboxRow({ item }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const language = useLanguage();
  const selectClub = useSelectedClubStore((state) => state.selectClub);
  const time = formatDate(item.createdAt, language, isToday(item.createdAt) ? 'time' : 'day');
  const labelParts = [!item.isRead && t('notifications.unread'), item.title, item.body, time];

  function openItem(): void {
    if (item.sessionId !== null) return router.push(`/sessions/${item.sessionId}`);
    selectClub(item.clubId);
    router.dismissTo('/club');
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={openItem}
      style={[styles.row, !item.isRead && { backgroundColor: colors.primaryWash }]}
    >
      <IconTile {...APPEARANCES[item.type]} />
      <Column gap="xxs" style={styles.fill}>
        <Row gap="xs" align="flex-start" wrap={isLargeText}>
          <Text variant="bodyBold" style={isLargeText ? styles.fullWidth : styles.fill}>
            {item.title}
          </Text>
          <Row gap="xs" style={styles.time}>
            <Text variant="caption" color={item.isRead ? 'textSecondary' : 'primary'}>
              {time}
            </Text>
            {!item.isRead && <Icon name="dot" size={spacing.sm} color="primary" />}
          </Row>
        </Row>
        <Text variant="caption" color={item.isRead ? 'textSecondary' : 'text'}>
          {item.body}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  time: { paddingTop: spacing.xxs },
});
