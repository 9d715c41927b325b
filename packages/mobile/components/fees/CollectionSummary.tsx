import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PAYMENT_METHODS, type ChargeTotals } from '../../utils/charges';
import { formatYen } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

export const COLLECTION_SUMMARY_HEIGHT = 224;

const METHOD_ICONS = { cash: 'cash', paypay: 'mobilePayment' } as const;

interface CollectionSummaryProps {
  totals: ChargeTotals;
}

export function CollectionSummary({ totals }: CollectionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { paidCount, unpaidCount, paidAmount, totalAmount, amountByMethod } = totals;

  return (
    <Card>
      <Column accessible gap="xxs">
        <Text variant="caption" color="textSecondary">
          {t('fees.collected')}
        </Text>
        <Row align="baseline" wrap>
          <Text variant="figureHero">{formatYen(paidAmount)}</Text>
          <Text variant="figure" color="textSecondary">{`/ ${formatYen(totalAmount)}`}</Text>
        </Row>
      </Column>
      <ProgressBar
        progress={totalAmount === 0 ? 0 : paidAmount / totalAmount}
        label={t('fees.collected')}
      />
      <Row align="stretch">
        <StatTile
          label={t('fees.paid')}
          value={paidCount}
          unit={t('fees.peopleUnit', { count: paidCount })}
          tone="success"
          size="large"
        />
        <StatTile
          label={t('fees.unpaid')}
          value={unpaidCount}
          unit={t('fees.peopleUnit', { count: unpaidCount })}
          tone={unpaidCount === 0 ? 'neutral' : 'danger'}
          size="large"
        />
      </Row>
      <Row justify="space-around" wrap>
        {PAYMENT_METHODS.map((method) => (
          <Row key={method} accessible gap="xs">
            <Icon name={METHOD_ICONS[method]} size="sm" color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t(`fees.methods.${method}`)}
            </Text>
            <Text variant="figure">{formatYen(amountByMethod[method])}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
