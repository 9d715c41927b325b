import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAddGuest } from '../../hooks/useSession';
import type { Schemas } from '../../services/api/types';
import { DISPLAY_NAME_RULES } from '../../utils/displayName';
import { showFormError } from '../../utils/form';
import { showToast } from '../../utils/toast';
import { GenderField } from '../profile/GenderField';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface AddGuestButtonProps {
  sessionId: string;
}

interface GuestFormValues {
  displayName: string;
  gender: Schemas['Gender'] | null;
}

export function AddGuestButton({ sessionId }: AddGuestButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm<GuestFormValues>({ defaultValues: { displayName: '', gender: null } });
  const addGuest = useAddGuest(sessionId);

  const submit = form.handleSubmit((values) =>
    addGuest.mutate(values, {
      onSuccess({ state }) {
        const name = values.displayName.trim();
        showToast(
          t(state === 'waitlisted' ? 'session.guest.waitlisted' : 'session.guest.added', { name }),
        );
        setIsOpen(false);
        form.reset();
      },
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <>
      <Button
        label={t('session.guest.title')}
        icon="addPerson"
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('session.guest.title')}
        subtitle={t('session.guest.description')}
        footer={
          <Button
            label={t('session.guest.submit')}
            loading={addGuest.isPending}
            onPress={() => void submit()}
          />
        }
      >
        <FormTextField
          control={form.control}
          name="displayName"
          rules={DISPLAY_NAME_RULES}
          label={t('session.guest.name')}
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="gender"
          render={({ field }) => <GenderField value={field.value} onChange={field.onChange} />}
        />
      </Sheet>
    </>
  );
}
