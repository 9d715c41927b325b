import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClubs, useJoinClub } from '../../hooks/useClubs';
import { INVITE_CODE_LENGTH, parseInviteCode } from '../../utils/inviteCode';
import { showToast } from '../../utils/toast';
import { translateError } from '../../utils/translateError';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Illustration } from '../ui/Illustration';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { returnToClubTab } from './navigation';

interface JoinClubScreenProps {
  /** The code of the invite link that opened the screen. */
  linkedCode?: string;
}

export function JoinClubScreen({ linkedCode = '' }: JoinClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { inviteCode: parseInviteCode(linkedCode) } });
  const clubs = useClubs();
  const joinClub = useJoinClub();

  const submitCode = form.handleSubmit(({ inviteCode }) => {
    const previousClubIds = clubs.data?.map(({ id }) => id) ?? [];
    joinClub.mutate(parseInviteCode(inviteCode), {
      onSuccess(club) {
        showToast(t('club.join.done', { name: club.name }));
        const canClaim = club.nameOnlyCount > 0 && !previousClubIds.includes(club.id);
        if (canClaim) router.replace(`/clubs/${club.id}/claim`);
        else returnToClubTab();
      },
      onError: (error) => form.setError('inviteCode', { message: translateError(error) }),
    });
  });

  return (
    <Screen
      title={t('club.join.title')}
      footer={
        <Button label={t('club.join.submit')} loading={joinClub.isPending} onPress={submitCode} />
      }
    >
      <Column align="center" gap="xs">
        {linkedCode !== '' && <Illustration name="club" />}
        <Text role="heading" variant="heading" align="center">
          {t(linkedCode === '' ? 'club.join.heading' : 'club.join.invited')}
        </Text>
        <Text variant="label" color="textSecondary" align="center">
          {t('club.join.message')}
        </Text>
      </Column>
      <Card>
        <FormTextField
          control={form.control}
          name="inviteCode"
          rules={{
            validate: (text) =>
              parseInviteCode(text).length === INVITE_CODE_LENGTH || t('club.join.invalidLength'),
          }}
          label={t('club.invite.code')}
          hint={t('club.join.hint')}
          placeholder="ABCD2345"
          variant="figureLarge"
          autoFocus={linkedCode === ''}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          enterKeyHint="go"
          onSubmitEditing={() => void submitCode()}
        />
      </Card>
    </Screen>
  );
}
