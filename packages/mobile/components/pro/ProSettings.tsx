import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestorePurchases } from '../../hooks/useBilling';
import { useLanguage } from '../../hooks/useLanguage';
import type { Me } from '../../hooks/useMe';
import { formatDate } from '../../utils/formatDate';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { ProClubRow } from './ProClubRow';

interface ProSettingsProps {
  me: Me;
}

export function ProSettings({ me }: ProSettingsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const restorePurchases = useRestorePurchases();

  return (
    <ListCard>
      <ListRow
        icon="pro"
        tone="violet"
        title={t('pro.title')}
        subtitle={
          me.isPro && me.proExpiresAt
            ? t('pro.activeUntil', { date: formatDate(me.proExpiresAt, language, 'full') })
            : t('pro.summary')
        }
        onPress={() => router.push('/pro')}
      />
      {me.isPro && <ProClubRow me={me} />}
      <ListRow
        icon="restore"
        tone="violet"
        title={t('pro.restore')}
        hasChevron={false}
        disabled={restorePurchases.isPending}
        onPress={() => restorePurchases.mutate()}
      />
    </ListCard>
  );
}
