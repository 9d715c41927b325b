import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DuesLock } from '../../../components/dues/DuesLock';
import { DueSettingsScreen } from '../../../components/dues/DueSettingsScreen';
import { ClubToolGate } from '../../../components/fees/ClubToolGate';

export default function DueSettingsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubToolGate title={t('dues.settings.title')} lock={<DuesLock />}>
      {(props) => <DueSettingsScreen {...props} />}
    </ClubToolGate>
  );
}
