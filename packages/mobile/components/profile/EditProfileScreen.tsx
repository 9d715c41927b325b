import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMe, type Me } from '../../hooks/useMe';
import { showFormError } from '../../utils/form';
import { IdentityFields } from '../roster/IdentityFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { leaveSavedForm } from '../ui/leaveSavedForm';
import { Screen } from '../ui/Screen';
import { AccountFormScreen } from './AccountFormScreen';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountFormScreen title={t('profile.edit')}>
      {(me) => <ProfileForm me={me} />}
    </AccountFormScreen>
  );
}

function ProfileForm({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const form = useForm({ defaultValues: { displayName: me.displayName ?? '', gender: me.gender } });
  const { isDirty } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit((values) =>
    updateMe.mutate(values, {
      onSuccess: leaveSavedForm,
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <Screen
      title={t('profile.edit')}
      footer={
        <Button
          label={t('common.save')}
          loading={updateMe.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Card>
        <IdentityFields
          control={form.control}
          isOwnName
          nameLabel={t('profile.displayName')}
          nameHint={t('profile.displayNameHint')}
          genderHint={t('profile.genderHint')}
        />
      </Card>
      <DiscardGuard enabled={isDirty && (updateMe.isIdle || updateMe.isError)} />
    </Screen>
  );
}
