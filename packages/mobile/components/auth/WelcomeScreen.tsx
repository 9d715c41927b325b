import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '../../hooks/useMe';
import { useSignOut } from '../../hooks/useAccount';
import type { Schemas } from '../../services/api/types';
import { createRandomAvatar } from '../../utils/avatarOptions';
import { DISPLAY_NAME_RULES } from '../../utils/displayName';
import { showFormError } from '../../utils/form';
import { GenderField } from '../profile/GenderField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { WelcomeAvatarPicker } from './WelcomeAvatarPicker';

interface ProfileValues {
  displayName: string;
  gender: Schemas['Gender'] | null;
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm<ProfileValues>({ defaultValues: { displayName: '', gender: null } });
  const [avatar, setAvatar] = useState(() => createRandomAvatar(false));
  const updateMe = useUpdateMe();
  const signOut = useSignOut();

  const submitProfile = form.handleSubmit(({ displayName, gender }) => {
    updateMe.mutate(
      { displayName: displayName.trim(), gender: gender ?? 'unspecified', avatar },
      { onError: (error) => showFormError(form, error) },
    );
  });

  return (
    <Screen
      header={<ScreenHeader variant="tab" title={t('auth.welcome.title')} />}
      footer={
        <Button
          label={t('auth.welcome.submit')}
          loading={updateMe.isPending}
          onPress={submitProfile}
        />
      }
    >
      <Text variant="label" color="textSecondary">
        {t('auth.welcome.message')}
      </Text>
      <WelcomeAvatarPicker value={avatar} onChange={setAvatar} />
      <Card>
        <FormTextField
          control={form.control}
          name="displayName"
          rules={DISPLAY_NAME_RULES}
          label={t('auth.welcome.name')}
          placeholder={t('auth.welcome.namePlaceholder')}
          autoComplete="nickname"
          enterKeyHint="done"
        />
        <Controller
          control={form.control}
          name="gender"
          render={({ field }) => (
            <GenderField
              value={field.value}
              onChange={field.onChange}
              hint={t('auth.welcome.genderHint')}
            />
          )}
        />
      </Card>
      <Button
        label={t('auth.welcome.switchAccount')}
        variant="text"
        tone="neutral"
        size="small"
        loading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
}
