import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubToolGate } from '../../../components/fees/ClubToolGate';
import { FeeSettingsScreen, FeeSettingsSkeleton } from '../../../components/fees/FeeSettingsScreen';

export default function FeeSettingsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubToolGate title={t('fees.settings.title')} skeleton={<FeeSettingsSkeleton />}>
      {(props) => <FeeSettingsScreen {...props} />}
    </ClubToolGate>
  );
}
