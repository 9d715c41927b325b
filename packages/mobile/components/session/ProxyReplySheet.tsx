import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { useReplyLabel } from '../../hooks/useReplyLabel';
import type { SessionDetail } from '../../hooks/useSession';
import type { RosterEntry } from '../../hooks/useSessionRoster';
import { hasStarted, wouldBeWaitlisted } from '../../utils/sessionRules';
import { ActionSheet } from '../ui/ActionSheet';
import type { SheetProps } from '../ui/Sheet';
import { useReplySubmission } from './useReplySubmission';

interface ProxyReplySheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  session: SessionDetail;
  entry: RosterEntry;
}

/** An organiser replies for someone. */
export function ProxyReplySheet({
  session,
  entry: { player, reply },
  ...sheet
}: ProxyReplySheetProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const getReplyLabel = useReplyLabel();
  const { membershipId, displayName: name } = player;
  const joinsWaitlist = wouldBeWaitlisted(session, nowMs);
  const canAdmit =
    reply.state === 'waitlisted' ? hasStarted(session, nowMs) : reply.state !== 'attending';

  const { submitChoice, confirmationSheet } = useReplySubmission({
    session,
    membershipId,
    reply,
    confirmationTitle: t('session.proxy.withdrawalTitle', { name }),
  });

  return (
    <>
      <ActionSheet
        {...sheet}
        title={name}
        subtitle={t('session.proxy.current', { reply: getReplyLabel(reply) })}
        actions={[
          canAdmit && {
            label: t(joinsWaitlist ? 'session.proxy.waitlist' : 'session.proxy.attending'),
            icon: joinsWaitlist ? 'waitlisted' : 'attending',
            onPress: () => submitChoice('attending'),
          },
          ...(['undecided', 'absent'] as const).map(
            (choice) =>
              (reply.state !== choice || reply.isAttendanceRequested) && {
                label: t(`session.proxy.${choice}`),
                icon: choice,
                onPress: () => submitChoice(choice),
              },
          ),
          player.role !== 'visitor' && {
            label: t('session.proxy.openCard'),
            icon: 'person',
            onPress: () => router.push(`/members/${membershipId}`),
          },
        ]}
      />
      {confirmationSheet}
    </>
  );
}
