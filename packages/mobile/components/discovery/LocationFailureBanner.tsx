import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showErrorToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';

interface LocationFailureBannerProps {
  status: 'denied' | 'unavailable';
}

async function openSystemSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch (error) {
    showErrorToast(error);
  }
}

export function LocationFailureBanner({ status }: LocationFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const settingsAction = {
    label: t('discovery.location.openSettings'),
    onPress: () => void openSystemSettings(),
  };

  return (
    <Banner
      tone="warning"
      icon="locationOff"
      message={t(`discovery.location.${status}`)}
      detail={t('discovery.location.usePrefecture')}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}
