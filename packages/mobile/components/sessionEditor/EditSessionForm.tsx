import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateSession, type SessionDetail } from '../../hooks/useSession';
import { showFormError } from '../../utils/form';
import {
  convertToFormValues,
  convertToSettings,
  pickChanges,
  type SettingsFormValues,
} from '../../utils/sessionForm';
import { showToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Screen } from '../ui/Screen';
import { navigateBack } from '../ui/ScreenHeader';
import { DatesField } from './DatesField';
import { SettingsFields } from './SettingsFields';

interface EditSessionFormProps {
  session: SessionDetail;
}

export function EditSessionForm({ session }: EditSessionFormProps): ReactElement {
  const { t } = useTranslation();
  // A refetch must not turn someone else's change into a difference that this form then reverts.
  const [original] = useState(session);
  const [date, setDate] = useState(original.date);
  const form = useForm({ defaultValues: convertToFormValues(original) });
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const update = useUpdateSession(session.id);
  const isDateChanged = date !== original.date;
  const isMoved =
    isDateChanged || dirtyFields.startTime || dirtyFields.endTime || dirtyFields.venue;

  function saveChanges(values: SettingsFormValues): void {
    const edited = { ...convertToSettings(values), date };
    update.mutate(pickChanges<typeof edited>(original, edited), {
      onSuccess() {
        showToast(t('common.saved'));
        navigateBack();
      },
      onError: (error) => showFormError(form, error),
    });
  }

  const submit = form.handleSubmit(saveChanges, () =>
    showToast(t('errors.validation_failed'), 'error'),
  );

  return (
    <Screen
      title={t('session.editor.editTitle')}
      subtitle={session.clubName}
      footer={
        <>
          {isMoved && session.status === 'open' && (
            <Banner icon="notifications" message={t('session.editor.willNotify')} />
          )}
          <Button
            label={t('common.save')}
            loading={update.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <DatesField clubId={session.clubId} dates={[date]} onDatePress={setDate} />
      <SettingsFields form={form} />
      <DiscardGuard
        enabled={(isDirty || isDateChanged) && !update.isPending && !update.isSuccess}
      />
    </Screen>
  );
}
