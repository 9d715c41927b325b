import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useMe';
import { useRefusedWrites, useUnsentWrites } from '../../hooks/usePendingWrites';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const email = useMe().data?.email;
  const pendingWriteCount = useUnsentWrites().length + useRefusedWrites().length;
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="signOut"
        tone="neutral"
        title={t('settings.signOut.action')}
        subtitle={email}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        destructive={pendingWriteCount > 0}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      >
        {pendingWriteCount > 0 && (
          <Banner
            tone="warning"
            icon="queued"
            message={t('settings.signOut.unsent', { count: pendingWriteCount })}
            detail={t('settings.signOut.unsentDetail')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
