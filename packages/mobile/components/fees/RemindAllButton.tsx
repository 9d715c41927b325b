import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useSendPaymentReminders, type MemberArrears } from '../../hooks/useDebts';
import { ProLockSheet } from '../pro/ProLockSheet';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';

interface RemindAllButtonProps {
  club: Club;
  members: MemberArrears[];
}

export function RemindAllButton({ club, members }: RemindAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const sendReminders = useSendPaymentReminders(club.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const recipientIds = members
    .filter(({ canBeReminded }) => canBeReminded)
    .map(({ player }) => player.membershipId);
  const isUnavailable = club.hasOrganiserTools && recipientIds.length === 0;

  return (
    <>
      {isUnavailable && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('fees.reminder.unavailable')}
        </Text>
      )}
      <Button
        label={t('fees.reminder.sendAll')}
        {...(club.hasOrganiserTools
          ? { icon: 'reminder' }
          : { icon: 'lock', variant: 'tinted', tone: 'violet' })}
        disabled={isUnavailable}
        onPress={() => setIsSheetVisible(true)}
      />
      {club.hasOrganiserTools ? (
        <ConfirmSheet
          visible={isSheetVisible}
          onClose={closeSheet}
          title={t('fees.reminder.confirmTitle', { count: recipientIds.length })}
          message={t('fees.reminder.confirmMessage')}
          confirmLabel={t('fees.reminder.confirm')}
          loading={sendReminders.isPending}
          onConfirm={() => sendReminders.mutate(recipientIds, { onSuccess: closeSheet })}
        />
      ) : (
        <ProLockSheet
          visible={isSheetVisible}
          onClose={closeSheet}
          scope="club"
          icon="reminder"
          title={t('fees.reminder.lockTitle')}
          description={t('fees.reminder.lockDescription')}
        />
      )}
    </>
  );
}
