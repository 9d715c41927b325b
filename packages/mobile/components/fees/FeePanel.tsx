import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentActions, useSessionPayments } from '../../hooks/useSessionPayments';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { QueryFallback } from '../ui/QueryState';
import { ScreenBody } from '../ui/ScreenBody';
import { Skeleton, SummaryListSkeleton } from '../ui/Skeleton';
import { ChargeList } from './ChargeList';
import { COLLECTION_SUMMARY_HEIGHT } from './CollectionSummary';
import { OwnFeeCard } from './OwnFeeCard';

interface FeePanelProps {
  sessionId: string;
  isOrganiser: boolean;
}

/** The body of the session screen's fee tab: everyone's fees for an organiser, else one's own. */
export function FeePanel({ sessionId, isOrganiser }: FeePanelProps): ReactElement {
  const { t } = useTranslation();
  const query = useSessionPayments(sessionId);
  const { editCharge } = usePaymentActions(sessionId);

  if (!query.data) {
    return (
      <ScreenBody>
        <QueryFallback
          query={query}
          skeleton={
            isOrganiser ? (
              <SummaryListSkeleton summaryHeight={COLLECTION_SUMMARY_HEIGHT} />
            ) : (
              <Skeleton shape="card" height={400} />
            )
          }
        />
      </ScreenBody>
    );
  }

  const { charges, paymentInstructions } = query.data;
  const [firstCharge] = charges;
  if (isOrganiser && firstCharge) {
    return (
      <ChargeList
        charges={charges}
        canEditAmount
        onEdit={(charge, edit) => void editCharge(charge, edit)}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <ScreenBody onRefresh={query.refetch}>
      {firstCharge ? (
        <OwnFeeCard charge={firstCharge} paymentInstructions={paymentInstructions} />
      ) : (
        <EmptyState
          illustration={<Illustration name="fees" />}
          title={t(isOrganiser ? 'fees.empty.organiserTitle' : 'fees.empty.memberTitle')}
          message={t(isOrganiser ? 'fees.empty.organiserMessage' : 'fees.empty.memberMessage')}
          // An organiser has this action in the footer.
          action={
            isOrganiser
              ? undefined
              : {
                  label: t('board.seeReplies'),
                  icon: 'people',
                  onPress: () => router.setParams({ tab: 'replies' }),
                }
          }
        />
      )}
    </ScreenBody>
  );
}
