import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/useAccount';
import { useUpdateMe } from '../../hooks/useMe';
import { createRandomAvatar } from '../../utils/avatarOptions';
import { showFormError } from '../../utils/form';
import { IdentityFields, type IdentityValues } from '../roster/IdentityFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { WelcomeAvatarPicker } from './WelcomeAvatarPicker';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm<IdentityValues>({ defaultValues: { displayName: '', gender: null } });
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
        <IdentityFields
          control={form.control}
          isOwnName
          nameLabel={t('profile.displayName')}
          namePlaceholder={t('auth.welcome.namePlaceholder')}
          genderHint={t('profile.genderHint')}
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
