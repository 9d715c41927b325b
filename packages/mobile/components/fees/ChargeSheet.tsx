import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLastDefined } from '../../hooks/useLastDefined';
import {
  MAX_AMOUNT,
  PAYMENT_METHODS,
  type Charge,
  type ChargeEdit,
  type PaymentMethod,
} from '../../utils/charges';
import { createIntegerRules } from '../../utils/form';
import { formatYen } from '../../utils/formatNumber';
import { parseInteger } from '../../utils/text';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { OnlineButton } from './OnlineButton';

const AMOUNT_RULES = createIntegerRules({ min: 0, max: MAX_AMOUNT, required: true });

interface ChargeValues {
  status: PaymentMethod | 'unpaid';
  amount: string;
}

interface ChargeSheetProps {
  /** Null closes the sheet. */
  charge: Charge | null;
  canEditAmount: boolean;
  needsConnection: boolean;
  onSave: (charge: Charge, edit: ChargeEdit) => void;
  onClose: () => void;
}

/** Holds the changed fields only, so that it cannot overwrite another organiser's edit to the rest. */
function createEdit(charge: Charge, values: ChargeValues): ChargeEdit {
  const method = values.status === 'unpaid' ? null : values.status;
  const amount = parseInteger(values.amount);
  return {
    ...(method !== charge.method && { isPaid: method !== null, method }),
    ...(amount !== charge.amount && { amount }),
  };
}

export function ChargeSheet({ charge, onClose, ...formProps }: ChargeSheetProps): ReactElement {
  const shownCharge = useLastDefined(charge);

  return (
    <Sheet
      visible={charge !== null}
      onClose={onClose}
      title={shownCharge?.player.displayName}
      subtitle={shownCharge && !formProps.canEditAmount ? formatYen(shownCharge.amount) : undefined}
    >
      {shownCharge && (
        <ChargeForm
          key={shownCharge.player.membershipId}
          charge={shownCharge}
          onClose={onClose}
          {...formProps}
        />
      )}
    </Sheet>
  );
}

function ChargeForm({
  charge,
  canEditAmount,
  needsConnection,
  onSave,
  onClose,
}: ChargeSheetProps & { charge: Charge }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<ChargeValues>({
    values: { status: charge.method ?? 'unpaid', amount: String(charge.amount) },
  });
  const statusOptions = [
    { value: 'unpaid' as const, label: t('fees.unpaid') },
    ...PAYMENT_METHODS.map((value) => ({ value, label: t(`fees.methods.${value}`) })),
  ];
  const SaveButton = needsConnection ? OnlineButton : Button;

  const submitForm = handleSubmit((values) => {
    const edit = createEdit(charge, values);
    if (Object.keys(edit).length > 0) onSave(charge, edit);
    onClose();
  });

  return (
    <>
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <SegmentedControl
            role="radio"
            label={t('fees.sheet.status')}
            options={statusOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {canEditAmount && (
        <FormTextField
          control={control}
          name="amount"
          rules={AMOUNT_RULES}
          label={t('fees.sheet.amount')}
          hint={t('fees.sheet.amountHint')}
          prefix="¥"
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <SaveButton label={t('common.save')} onPress={() => void submitForm()} />
    </>
  );
}
