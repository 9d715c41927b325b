import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../hooks/useAccount';
import { useClubs } from '../../hooks/useClubs';
import { useMe } from '../../hooks/useMe';
import { showErrorToast, showToast } from '../../utils/toast';
import { Avatar } from '../avatar/Avatar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';

const CONSEQUENCES = [
  { key: 'profile', icon: 'person' },
  { key: 'clubs', icon: 'leave' },
  { key: 'history', icon: 'history' },
  { key: 'subscription', icon: 'pro' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const clubs = useClubs();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const ownedClubs = clubs.data?.filter((club) => club.role === 'owner') ?? [];

  // Success unmounts this screen, and `mutate` would then skip its callbacks.
  function confirmDeletion(): void {
    deleteAccount.mutateAsync().then(
      () => showToast(t('account.deleted')),
      (error: unknown) => {
        setIsConfirming(false);
        showErrorToast(error);
      },
    );
  }

  return (
    <Screen
      title={t('account.title')}
      onRefresh={clubs.refetch}
      footer={
        <Button
          label={t('account.title')}
          icon="delete"
          tone="danger"
          disabled={!clubs.data || ownedClubs.length > 0}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {me && (
        <ListCard>
          <ListRow
            leading={<Avatar avatar={me.avatar} displayName="" size={48} />}
            title={me.displayName}
            subtitle={me.email}
          />
        </ListCard>
      )}
      {!clubs.data && (
        <QueryFallback inline query={clubs} skeleton={<SkeletonList rowCount={1} />} />
      )}
      {ownedClubs.length > 0 && (
        <>
          <Banner
            tone="warning"
            icon="warning"
            message={t('account.ownedClubs')}
            detail={t('account.ownedClubsDetail')}
          />
          <ListCard>
            {ownedClubs.map((club) => (
              <ListRow
                key={club.id}
                icon="owner"
                tone="warning"
                title={club.name}
                onPress={() => router.push(`/clubs/${club.id}/settings`)}
              />
            ))}
          </ListCard>
        </>
      )}
      <SectionHeader title={t('account.intro')} />
      <ListCard>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`account.consequences.${key}.title`)}
            subtitle={t(`account.consequences.${key}.detail`)}
          />
        ))}
      </ListCard>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('account.confirmTitle')}
        message={t('account.confirmMessage', { email: me?.email ?? '' })}
        confirmLabel={t('account.confirm')}
        destructive
        loading={deleteAccount.isPending}
        onConfirm={confirmDeletion}
      />
    </Screen>
  );
}
