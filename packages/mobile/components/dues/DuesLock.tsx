import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeTotals } from '../../utils/charges';
import { CollectionSummary } from '../fees/CollectionSummary';
import { ProLock } from '../pro/ProLock';

const SAMPLE_TOTALS: ChargeTotals = {
  paidCount: 15,
  unpaidCount: 3,
  paidAmount: 30_000,
  totalAmount: 36_000,
  amountByMethod: { cash: 18_000, paypay: 12_000 },
};

export function DuesLock(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProLock
      scope="club"
      icon="dues"
      title={t('dues.lock.title')}
      description={t('dues.lock.description')}
      benefits={[t('dues.lock.automatic'), t('dues.lock.exemptions'), t('dues.lock.totals')]}
    >
      <CollectionSummary totals={SAMPLE_TOTALS} />
    </ProLock>
  );
}
