import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDueActions } from '../../hooks/useDueActions';
import { useDues } from '../../hooks/useDues';
import { useLanguage } from '../../hooks/useLanguage';
import { shiftMonth } from '../../utils/calendar';
import { formatDate } from '../../utils/formatDate';
import { BulkPaymentButton } from '../fees/BulkPaymentButton';
import { ChargeList } from '../fees/ChargeList';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { COLLECTION_SUMMARY_HEIGHT } from '../fees/CollectionSummary';
import { PeriodStepper } from '../reports/PeriodStepper';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Illustration } from '../ui/Illustration';
import { QueryState } from '../ui/QueryState';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFrame } from '../ui/ScreenFrame';
import { SummaryListSkeleton } from '../ui/Skeleton';

/** Keeps the pinned footer short when "Mark all paid" fails for a whole club. */
const MAX_FAILED_NAME_COUNT = 6;

export function DuesScreen({ club, heading }: ClubToolProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [pastMonth, setPastMonth] = useState<string>();
  // The current month's response keeps the stepper on screen while another loads.
  const overview = useDues(club.id).data;
  const query = useDues(club.id, pastMonth);
  const month = pastMonth ?? overview?.currentMonth ?? '';
  const dues = query.data?.dues ?? [];
  const { editDue, markAllPaid, failedIds, retryFailedMarks } = useDueActions(club.id, month);
  const failedNames = dues
    .filter(({ player }) => failedIds.includes(player.membershipId))
    .map(({ player }) => player.displayName);
  const openSettings = (): void => router.push(`/clubs/${club.id}/due-settings`);

  function stepMonth(monthCount: number): void {
    const nextMonth = shiftMonth(month, monthCount);
    setPastMonth(nextMonth === overview?.currentMonth ? undefined : nextMonth);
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
      footer={
        dues.length > 0 && (
          <>
            {failedNames.length > 0 && (
              <Banner
                tone="danger"
                icon="error"
                message={t('dues.notSaved', { count: failedNames.length })}
                detail={failedNames.slice(0, MAX_FAILED_NAME_COUNT).join(' · ')}
                action={{ label: t('common.retry'), onPress: retryFailedMarks }}
              />
            )}
            <BulkPaymentButton
              charges={dues}
              needsConnection
              onPress={(membershipIds) => void markAllPaid(membershipIds)}
            />
          </>
        )
      }
    >
      {dues.length > 0 ? (
        <ChargeList
          key={month}
          charges={dues}
          needsConnection
          onEdit={(charge, edit) => void editDue(charge, edit)}
          onRefresh={query.refetch}
        />
      ) : (
        <ScreenBody onRefresh={query.refetch}>
          <QueryState
            query={query}
            skeleton={<SummaryListSkeleton summaryHeight={COLLECTION_SUMMARY_HEIGHT} />}
          >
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
