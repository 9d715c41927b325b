import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DuesLock } from '../../../components/dues/DuesLock';
import { DuesScreen } from '../../../components/dues/DuesScreen';
import { ClubToolGate } from '../../../components/fees/ClubToolGate';

export default function DuesRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubToolGate title={t('dues.title')} lock={<DuesLock />}>
      {(props) => <DuesScreen {...props} />}
    </ClubToolGate>
  );
}
