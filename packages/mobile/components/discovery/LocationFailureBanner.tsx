import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';

interface LocationFailureBannerProps {
  status: 'denied' | 'unavailable';
}

export function LocationFailureBanner({ status }: LocationFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const settingsAction = {
    label: t('discovery.location.openSettings'),
    onPress: () => void openSettings().catch(showErrorToast),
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
