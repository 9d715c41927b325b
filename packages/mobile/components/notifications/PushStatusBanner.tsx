import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushState, useRequestPushPermission } from '../../hooks/usePush';
import { showErrorToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';

/** Says why pushes do not reach this phone, and offers the way to change that. */
export function PushStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = usePushState()?.status;
  const permissionRequest = useRequestPushPermission();
  if (status === undefined || status === 'granted') return null;

  const actions = {
    undetermined: { label: t('notifications.enable'), onPress: () => permissionRequest.mutate() },
    denied: {
      label: t('notifications.openSystemSettings'),
      onPress: () => void openSettings().catch(showErrorToast),
    },
    unavailable: undefined,
  };

  return (
    <Banner
      tone={status === 'denied' ? 'warning' : 'primary'}
      icon="notificationsOff"
      message={t(`notifications.status.${status}.title`)}
      detail={t(`notifications.status.${status}.message`)}
      action={actions[status]}
    />
  );
}
