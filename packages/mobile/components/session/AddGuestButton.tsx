import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAddGuest } from '../../hooks/useSession';
import { showFormError } from '../../utils/form';
import { showToast } from '../../utils/toast';
import { IdentityFields, type IdentityValues } from '../roster/IdentityFields';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface AddGuestButtonProps {
  sessionId: string;
}

export function AddGuestButton({ sessionId }: AddGuestButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm<IdentityValues>({ defaultValues: { displayName: '', gender: null } });
  const addGuest = useAddGuest(sessionId);

  const submitGuest = form.handleSubmit((values) =>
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
            onPress={() => void submitGuest()}
          />
        }
      >
        <IdentityFields
          control={form.control}
          nameLabel={t('session.guest.name')}
          genderHint={t('roster.form.genderHint')}
        />
      </Sheet>
    </>
  );
}
