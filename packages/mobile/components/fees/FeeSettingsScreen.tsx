import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  usePaymentSettings,
  useUpdatePaymentSettings,
  type PaymentSettings,
} from '../../hooks/usePaymentSettings';
import { createTextRules, showFormError } from '../../utils/form';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { FormTextField } from '../ui/FormTextField';
import { leaveSavedForm } from '../ui/leaveSavedForm';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import type { ClubToolProps } from './ClubToolGate';
import { PaymentInstructions } from './PaymentInstructions';

const INSTRUCTIONS_RULES = createTextRules({ maxLength: 1000 });

export function FeeSettingsSkeleton(): ReactElement {
  return <Skeleton shape="card" height={200} />;
}

export function FeeSettingsScreen({ club, heading }: ClubToolProps): ReactElement {
  const { t } = useTranslation();
  const query = usePaymentSettings(club.id);
  const update = useUpdatePaymentSettings(club.id);
  const form = useForm<PaymentSettings>({
    defaultValues: { paymentInstructions: '' },
    values: query.data,
    resetOptions: { keepDirtyValues: true },
  });
  const instructions = useWatch({ control: form.control, name: 'paymentInstructions' });

  const submitForm = form.handleSubmit((settings) =>
    update.mutate(settings, {
      onSuccess: leaveSavedForm,
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <Screen
      {...heading}
      footer={
        query.data && (
          <Button
            label={t('common.save')}
            loading={update.isPending}
            onPress={() => void submitForm()}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<FeeSettingsSkeleton />}>
        {() => (
          <>
            <Card>
              <FormTextField
                control={form.control}
                name="paymentInstructions"
                rules={INSTRUCTIONS_RULES}
                label={t('fees.settings.label')}
                hint={t('fees.settings.hint')}
                placeholder={t('fees.settings.placeholder')}
                multiline
              />
            </Card>
            <SectionHeader title={t('fees.settings.preview')} />
            <Card>
              <PaymentInstructions instructions={instructions.trim()} />
            </Card>
          </>
        )}
      </QueryState>
      <DiscardGuard enabled={form.formState.isDirty && !update.isPending && !update.isSuccess} />
    </Screen>
  );
}
