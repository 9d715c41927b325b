import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDues, useMarkDues } from '../../hooks/useDues';
import { useLanguage } from '../../hooks/useLanguage';
import { shiftMonth } from '../../utils/calendar';
import { invertChargeEdit, type Charge, type ChargeEdit } from '../../utils/charges';
import { describeChargeEdit, showUndoToast } from '../../utils/chargeToasts';
import { formatDate } from '../../utils/formatDate';
import { BulkPaymentButton } from '../fees/BulkPaymentButton';
import { ChargeList } from '../fees/ChargeList';
import { ChargeListSkeleton } from '../fees/ChargeListSkeleton';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { PeriodStepper } from '../reports/PeriodStepper';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Illustration } from '../ui/Illustration';
import { QueryState } from '../ui/QueryState';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFrame } from '../ui/ScreenFrame';

export function DuesScreen({ club, heading }: ClubToolProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [pastMonth, setPastMonth] = useState<string>();
  // The current month's response keeps the stepper on screen while another loads.
  const overview = useDues(club.id).data;
  const query = useDues(club.id, pastMonth);
  const { mutate: markDues } = useMarkDues(club.id);
  const month = pastMonth ?? overview?.currentMonth ?? '';
  const dues = query.data?.dues ?? [];
  const openSettings = (): void => router.push(`/clubs/${club.id}/due-settings`);

  function stepMonth(monthCount: number): void {
    const nextMonth = shiftMonth(month, monthCount);
    setPastMonth(nextMonth === overview?.currentMonth ? undefined : nextMonth);
  }

  function editDues(charge: Charge, edit: ChargeEdit): void {
    const sendEdit = ({ isPaid, method }: ChargeEdit, onSuccess?: () => void): void => {
      const membershipIds = [charge.player.membershipId];
      markDues({ month, membershipIds, isPaid: isPaid === true, method }, { onSuccess });
    };
    sendEdit(edit, () =>
      showUndoToast(describeChargeEdit(charge, edit), () =>
        sendEdit(invertChargeEdit(charge, edit)),
      ),
    );
  }

  function markAllPaid(membershipIds: string[]): void {
    const onSuccess = (): void =>
      showUndoToast(t('fees.toast.allPaid', { count: membershipIds.length }), () =>
        markDues({ month, membershipIds, isPaid: false }),
      );
    markDues({ month, membershipIds, isPaid: true }, { onSuccess });
  }

  return (
    <ScreenFrame
      {...heading}
      actions={
        <IconButton icon="settings" label={t('dues.settings.title')} onPress={openSettings} />
      }
      toolbar={
        overview &&
        (overview.dues.length > 0 || overview.firstMonth < overview.currentMonth) && (
          <PeriodStepper
            label={formatDate(month, language, 'yearMonth')}
            hasPrevious={month > overview.firstMonth}
            hasNext={month < overview.currentMonth}
            onStep={stepMonth}
          />
        )
      }
      footer={dues.length > 0 && <BulkPaymentButton charges={dues} onPress={markAllPaid} />}
    >
      {dues.length > 0 ? (
        <ChargeList key={month} charges={dues} onEdit={editDues} onRefresh={query.refetch} />
      ) : (
        <ScreenBody onRefresh={query.refetch}>
          <QueryState query={query} skeleton={<ChargeListSkeleton />}>
            {({ settings }) => (
              <EmptyState
                illustration={<Illustration name="fees" />}
                title={t(settings.amount === 0 ? 'dues.empty.offTitle' : 'dues.empty.monthTitle')}
                message={t('dues.empty.message')}
                action={{ label: t('dues.empty.action'), onPress: openSettings }}
              />
            )}
          </QueryState>
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
