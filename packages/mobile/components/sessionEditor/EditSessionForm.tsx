import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClubTime } from '../../hooks/useClubTime';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useUpdateSession, type SessionDetail } from '../../hooks/useSession';
import { showFormError } from '../../utils/form';
import { hasPassed } from '../../utils/localTime';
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
import { leaveSavedForm } from '../ui/leaveSavedForm';
import { Screen } from '../ui/Screen';
import { DatesField } from './DatesField';
import { PastSessionBanner } from './PastSessionBanner';
import { SettingsFields } from './SettingsFields';

interface EditSessionFormProps {
  session: SessionDetail;
}

export function EditSessionForm({ session }: EditSessionFormProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisible();
  // A refetch must not turn someone else's change into a difference that this form then reverts.
  const [original] = useState(session);
  const [date, setDate] = useState(original.date);
  const form = useForm({ defaultValues: convertToFormValues(original) });
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const update = useUpdateSession(session.id);
  const isDateChanged = date !== original.date;
  const isMoved =
    isDateChanged || dirtyFields.startTime || dirtyFields.endTime || dirtyFields.venue;
  const isAnnounced = isMoved && session.status === 'open';
  const endTime = useWatch({ control: form.control, name: 'endTime' });
  const isPast = hasPassed({ date, time: endTime }, useClubTime(session.clubId));

  function saveChanges(values: SettingsFormValues): void {
    const edited = { ...convertToSettings(values), date };
    update.mutate(pickChanges<typeof edited>(original, edited), {
      onSuccess: leaveSavedForm,
      onError: (error) => showFormError(form, error),
    });
  }

  const submitForm = form.handleSubmit(saveChanges, () =>
    showToast(t('errors.validation_failed'), 'error'),
  );

  return (
    <Screen
      title={t('session.editor.editTitle')}
      subtitle={session.clubName}
      footer={
        <>
          {isAnnounced && !isKeyboardVisible && (
            <Banner icon="notifications" message={t('session.editor.willNotify')} />
          )}
          <Button
            label={t('common.save')}
            loading={update.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <DatesField clubId={session.clubId} dates={[date]} onDatePress={setDate} />
      {isAnnounced && isPast && <PastSessionBanner />}
      <SettingsFields form={form} />
      <DiscardGuard
        enabled={(isDirty || isDateChanged) && !update.isPending && !update.isSuccess}
      />
    </Screen>
  );
}
