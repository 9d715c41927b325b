import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutstanding, type Charge } from '../../utils/charges';
import { formatYen } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PaymentInstructions } from './PaymentInstructions';

interface OwnFeeCardProps {
  charge: Charge;
  paymentInstructions: string;
}

export function OwnFeeCard({ charge, paymentInstructions }: OwnFeeCardProps): ReactElement {
  const { t } = useTranslation();
  const settledLabel =
    charge.method === null || charge.amount === 0
      ? t('fees.nothingToPay')
      : `${t('fees.paid')} · ${t(`fees.methods.${charge.method}`)}`;

  return (
    <Card>
      <Row accessible justify="space-between" wrap>
        <Column gap="xxs">
          <Text variant="caption" color="textSecondary">
            {t('fees.ownFee')}
          </Text>
          <Text variant="figureHero">{formatYen(charge.amount)}</Text>
        </Column>
        {isOutstanding(charge) ? (
          <Pill label={t('fees.unpaid')} tone="danger" />
        ) : (
          <Pill label={settledLabel} tone="success" icon="check" />
        )}
      </Row>
      {isOutstanding(charge) && <PaymentInstructions instructions={paymentInstructions} />}
    </Card>
  );
}
