import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { useOwnReply } from '../../hooks/useReplies';
import type { SessionSummary } from '../../hooks/useSessionLists';
import { getChoice, REPLY_CHOICES } from '../../utils/replyView';
import { wouldBeWaitlisted } from '../../utils/sessionRules';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { ReplyNote } from './ReplyNote';
import { getReplyStyle } from './replyStyles';
import { useReplySubmission } from './useReplySubmission';

interface ReplyButtonsProps {
  session: SessionSummary;
  onHero?: boolean;
  /** False where a `ReplyPill` beside the buttons says the same. */
  hasNote?: boolean;
}

/** On a narrower screen only the selected button has an icon, so that all three fit on a line. */
const ALL_ICONS_MIN_WIDTHS = { ja: 375, en: 420 };

const pageVariants = { selected: 'filled', idle: 'secondary' } as const;
const heroVariants = { selected: 'heroFilled', idle: 'hero' } as const;
const icons = {
  attending: { selected: 'attending', idle: 'checkOutline' },
  waitlisted: { selected: 'waitlisted', idle: 'time' },
  joinWaitlist: { selected: 'waitlisted', idle: 'time' },
  undecided: { selected: 'triangle', idle: 'undecided' },
  absent: { selected: 'cross', idle: 'absent' },
} as const;

export function ReplyButtons({
  session,
  onHero = false,
  hasNote = true,
}: ReplyButtonsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const reply = useOwnReply(session);
  const { width, fontScale } = useWindowDimensions();
  const hasIdleIcons = width / fontScale >= ALL_ICONS_MIN_WIDTHS[language];
  const variants = onHero ? heroVariants : pageVariants;
  const currentChoice = getChoice(reply);

  function getAttendingKind(): 'attending' | 'waitlisted' | 'joinWaitlist' {
    if (reply.state === 'attending' || reply.state === 'waitlisted') return reply.state;
    return wouldBeWaitlisted(session, nowMs) ? 'joinWaitlist' : 'attending';
  }

  const { submitChoice, confirmationSheet } = useReplySubmission({
    session,
    membershipId: session.myMembershipId,
    reply,
    confirmationTitle: t('session.withdrawal.title'),
  });

  return (
    <Column gap="sm">
      <Row wrap align="stretch">
        {REPLY_CHOICES.map((choice) => {
          const kind = choice === 'attending' ? getAttendingKind() : choice;
          const isSelected = choice === currentChoice;
          const selectedIcon = reply.isAttendanceRequested ? 'pending' : icons[kind].selected;
          const idleIcon = hasIdleIcons ? icons[kind].idle : undefined;
          return (
            <Button
              key={choice}
              label={t(kind === 'joinWaitlist' ? 'session.joinWaitlist' : `session.states.${kind}`)}
              icon={isSelected ? selectedIcon : idleIcon}
              size="small"
              variant={variants[isSelected ? 'selected' : 'idle']}
              tone={isSelected ? getReplyStyle(reply).tone : 'neutral'}
              selected={isSelected}
              onPress={() => submitChoice(choice)}
              style={styles.button}
            />
          );
        })}
      </Row>
      {hasNote && <ReplyNote session={session} reply={reply} onHero={onHero} />}
      {confirmationSheet}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.xs } });
