import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/useMe';
import { IconButton } from '../ui/IconButton';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const count = useMe().data?.unreadNotificationCount ?? 0;

  return (
    <IconButton
      icon="notifications"
      label={count > 0 ? t('notifications.titleWithUnread', { count }) : t('notifications.title')}
      hasBadge={count > 0}
      onPress={() => router.push('/notifications')}
    />
  );
}
