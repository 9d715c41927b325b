import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentWrites } from '../../hooks/usePendingWrites';
import {
  useChangeSessionStatus,
  type SessionDetail,
  type StatusAction,
} from '../../hooks/useSession';
import { useShareSession } from '../../hooks/useShareSession';
import { isOrganiser } from '../../utils/roles';
import { showErrorToast, showToast } from '../../utils/toast';
import { ActionSheet } from '../ui/ActionSheet';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

interface SessionActionsProps {
  session: SessionDetail;
}

/** The header's share button, and the organiser's menu. */
export function SessionActions({ session }: SessionActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const shareSession = useShareSession();
  if (session.myRole === 'visitor') return null;

  return (
    <>
      {session.status === 'open' && (
        <IconButton
          icon="share"
          label={t('common.share')}
          onPress={() => shareSession(session, [session.date])}
        />
      )}
      {isOrganiser(session.myRole) && <OrganiserMenu session={session} />}
    </>
  );
}

function OrganiserMenu({ session: { id, status } }: SessionActionsProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>(null);
  const [action, setAction] = useState<StatusAction>('close');
  const changeStatus = useChangeSessionStatus(id);
  const hasUnsentWrites = useUnsentWrites().some(({ sessionId }) => sessionId === id);

  function requestAction(requestedAction: StatusAction): void {
    setAction(requestedAction);
    setOpenSheet('confirmation');
  }

  function confirmAction(): void {
    changeStatus.mutate(action, {
      onSuccess() {
        setOpenSheet(null);
        showToast(t(`session.actions.${action}.done`));
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      <IconButton
        icon="more"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        actions={[
          status !== 'cancelled' && {
            label: t('session.editor.editTitle'),
            icon: 'edit',
            onPress: () => router.push(`/sessions/${id}/edit`),
          },
          {
            label: t('session.actions.duplicate'),
            icon: 'duplicate',
            onPress: () => router.push(`/sessions/${id}/duplicate`),
          },
          status === 'open'
            ? {
                label: t('session.actions.close.label'),
                icon: 'calendarCheck',
                onPress: () => requestAction('close'),
              }
            : {
                label: t('session.actions.reopen.label'),
                icon: 'undo',
                onPress: () => requestAction('reopen'),
              },
          status !== 'cancelled' && {
            label: t('session.actions.cancel.label'),
            icon: 'calendarCancel',
            destructive: true,
            onPress: () => requestAction('cancel'),
          },
        ]}
      />
      <ConfirmSheet
        visible={openSheet === 'confirmation'}
        onClose={() => setOpenSheet(null)}
        title={t(`session.actions.${action}.title`)}
        message={t(`session.actions.${action}.message`)}
        confirmLabel={t(`session.actions.${action}.label`)}
        cancelLabel={t('common.back')}
        destructive={action === 'cancel'}
        loading={changeStatus.isPending}
        onConfirm={confirmAction}
      >
        {action === 'close' && hasUnsentWrites && (
          <Banner tone="warning" icon="queued" message={t('session.actions.close.unsentWarning')} />
        )}
      </ConfirmSheet>
    </>
  );
}
