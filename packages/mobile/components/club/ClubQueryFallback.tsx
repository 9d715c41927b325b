import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '../../services/api/errors';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { QueryFallback } from '../ui/QueryState';

/** A `QueryFallback` that offers a non-member the join screen, since a retry cannot succeed. */
export function ClubQueryFallback(props: ComponentProps<typeof QueryFallback>): ReactElement {
  const { t } = useTranslation();
  const { error } = props.query;
  if (!isRefusal(error) || error.code !== 'not_a_member') return <QueryFallback {...props} />;

  return (
    <EmptyState
      illustration={<Illustration name="club" />}
      title={t('club.membersOnly.title')}
      message={t('club.membersOnly.message')}
      action={{
        label: t('club.join.title'),
        icon: 'inviteCode',
        onPress: () => router.replace('/join'),
      }}
    />
  );
}
