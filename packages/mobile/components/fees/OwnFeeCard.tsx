import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutstanding, type Charge } from '../../utils/charges';
import { formatYen } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Illustration } from '../ui/Illustration';
import { Pill } from '../ui/Pill';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PaymentInstructions } from './PaymentInstructions';

interface OwnFeeCardProps {
  charge: Charge;
  paymentInstructions: string;
}

const ILLUSTRATION_WIDTH = 160;

export function OwnFeeCard({ charge, paymentInstructions }: OwnFeeCardProps): ReactElement {
  const { t } = useTranslation();
  const settledLabel =
    charge.method === null || charge.amount === 0
      ? t('fees.nothingToPay')
      : `${t('fees.paid')} · ${t(`fees.methods.${charge.method}`)}`;

  return (
    <Card>
      <Column accessible align="center" gap="xs">
        <Illustration name="fees" width={ILLUSTRATION_WIDTH} />
        <Text variant="label" color="textSecondary">
          {t('fees.ownFee')}
        </Text>
        <Text variant="figureHero">{formatYen(charge.amount)}</Text>
        {isOutstanding(charge) ? (
          <Pill label={t('fees.unpaid')} tone="danger" />
        ) : (
          <Pill label={settledLabel} tone="success" icon="check" />
        )}
      </Column>
      {isOutstanding(charge) && (
        <>
          <PaymentInstructions instructions={paymentInstructions} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('fees.ownFeeHint')}
          </Text>
        </>
      )}
    </Card>
  );
}
