import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useSendPaymentReminders, type MemberArrears } from '../../hooks/useDebts';
import { ProLockSheet } from '../pro/ProLockSheet';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';
import { OnlineButton } from './OnlineButton';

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
  const openSheet = (): void => setIsSheetVisible(true);
  const label = t('fees.reminder.sendAll');

  if (!club.hasOrganiserTools) {
    return (
      <>
        <Button label={label} icon="lock" variant="tinted" tone="violet" onPress={openSheet} />
        <ProLockSheet
          visible={isSheetVisible}
          onClose={closeSheet}
          scope="club"
          icon="reminder"
          title={t('fees.reminder.lockTitle')}
          description={t('fees.reminder.lockDescription')}
        />
      </>
    );
  }
  return (
    <>
      {recipientIds.length === 0 ? (
        <>
          <Text variant="caption" color="textSecondary" align="center">
            {t('fees.reminder.unavailable')}
          </Text>
          <Button label={label} icon="reminder" disabled onPress={openSheet} />
        </>
      ) : (
        <OnlineButton label={label} icon="reminder" onPress={openSheet} />
      )}
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={t('fees.reminder.confirmTitle', { count: recipientIds.length })}
        message={t('fees.reminder.confirmMessage')}
        confirmLabel={t('fees.reminder.confirm')}
        loading={sendReminders.isPending}
        onConfirm={() => sendReminders.mutate(recipientIds, { onSuccess: closeSheet })}
      />
    </>
  );
}
