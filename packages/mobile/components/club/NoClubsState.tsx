import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';

export function NoClubsState(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<Illustration name="club" />}
      title={t('club.empty.title')}
      message={t('club.empty.message')}
      action={{
        label: t('club.create.title'),
        icon: 'add',
        onPress: () => router.push('/clubs/new'),
      }}
      secondaryAction={{
        label: t('club.join.title'),
        icon: 'inviteCode',
        onPress: () => router.push('/join'),
      }}
    />
  );
}
