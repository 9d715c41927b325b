import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateMe, type Me } from '../../hooks/useMe';
import { showFormError } from '../../utils/form';
import { Avatar } from '../avatar/Avatar';
import { IdentityFields } from '../roster/IdentityFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { leaveSavedForm } from '../ui/leaveSavedForm';
import { Screen } from '../ui/Screen';
import { AccountFormScreen } from './AccountFormScreen';

const AVATAR_SIZE = 96;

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
      <Card style={styles.avatarCard}>
        <Avatar avatar={me.avatar} displayName="" size={AVATAR_SIZE} />
        <Button
          label={t('profile.editAvatar')}
          icon="edit"
          variant="tinted"
          size="small"
          onPress={() => router.push('/profile/avatar')}
        />
      </Card>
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

const styles = StyleSheet.create({
  avatarCard: { alignItems: 'center' },
});
