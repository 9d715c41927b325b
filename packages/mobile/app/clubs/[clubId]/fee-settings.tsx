import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubToolGate } from '../../../components/fees/ClubToolGate';
import { FeeSettingsScreen } from '../../../components/fees/FeeSettingsScreen';

export default function FeeSettingsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubToolGate title={t('fees.settings.title')}>
      {(props) => <FeeSettingsScreen {...props} />}
    </ClubToolGate>
  );
}
