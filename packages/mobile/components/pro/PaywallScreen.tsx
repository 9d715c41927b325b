import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '../../adapters/billing';
import { useOffers, usePurchase, useRestorePurchases } from '../../hooks/useBilling';
import { useMe } from '../../hooks/useMe';
import { LegalLinks } from '../settings/LegalLinks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PlanPicker } from './PlanPicker';
import { ProBenefits } from './ProBenefits';
import { ProStatus } from './ProStatus';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const meQuery = useMe();
  const offersQuery = useOffers();
  const purchase = usePurchase();
  const restorePurchases = useRestorePurchases();
  const [planId, setPlanId] = useState<PlanId>('yearly');

  const canSubscribe = meQuery.data?.isPro === false;
  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find((offer) => offer.planId === planId) ?? offers.at(0);

  return (
    <Screen
      title={t('pro.title')}
      onRefresh={() => Promise.all([meQuery.refetch(), offersQuery.refetch()])}
      footer={
        canSubscribe &&
        selectedOffer && (
          <>
            <Button
              label={t(`pro.plans.subscribe.${selectedOffer.planId}`, {
                price: selectedOffer.formattedPrice,
              })}
              tone="violet"
              loading={purchase.isPending}
              onPress={() => purchase.mutate(selectedOffer.planId)}
            />
            <Text variant="caption" color="textSecondary" align="center" compact>
              {t('pro.renewalSummary')}
            </Text>
          </>
        )
      }
    >
      <QueryState query={meQuery} skeleton={<Skeleton shape="card" height={170} />}>
        {(me) => <ProStatus me={me} />}
      </QueryState>
      {canSubscribe && (
        <QueryState inline query={offersQuery} skeleton={<Skeleton shape="card" height={104} />}>
          {() =>
            selectedOffer ? (
              <PlanPicker offers={offers} value={selectedOffer.planId} onChange={setPlanId} />
            ) : (
              <Banner
                tone="neutral"
                message={t('pro.plans.unavailable')}
                detail={t('pro.plans.unavailableDetail')}
              />
            )
          }
        </QueryState>
      )}
      <ProBenefits />
      <Banner icon="success" message={t('pro.freeForever')} detail={t('pro.freeFeatures')} />
      {selectedOffer && (
        <Text variant="caption" color="textSecondary">
          {t('pro.renewalTerms')}
        </Text>
      )}
      <Button
        label={t('pro.restore')}
        variant="secondary"
        size="small"
        icon="restore"
        loading={restorePurchases.isPending}
        onPress={() => restorePurchases.mutate()}
      />
      <LegalLinks />
    </Screen>
  );
}
