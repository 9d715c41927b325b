import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMe, type Me } from '../../hooks/useMe';
import { DISPLAY_NAME_RULES } from '../../utils/displayName';
import { showFormError } from '../../utils/form';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { navigateBack } from '../ui/ScreenHeader';
import { AccountFormScreen } from './AccountFormScreen';
import { GenderField } from './GenderField';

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
      onSuccess() {
        showToast(t('common.saved'));
        navigateBack();
      },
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
        <FormTextField
          control={form.control}
          name="displayName"
          rules={DISPLAY_NAME_RULES}
          label={t('profile.displayName')}
          hint={t('profile.displayNameHint')}
          autoComplete="nickname"
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="gender"
          render={({ field }) => (
            <GenderField
              value={field.value}
              onChange={field.onChange}
              hint={t('profile.genderHint')}
            />
          )}
        />
      </Card>
      <DiscardGuard enabled={isDirty && (updateMe.isIdle || updateMe.isError)} />
    </Screen>
  );
}
