import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArrearsScreen } from '../../../components/fees/ArrearsScreen';
import { ClubToolGate } from '../../../components/fees/ClubToolGate';

export default function ArrearsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubToolGate title={t('fees.arrears.title')}>
      {(props) => <ArrearsScreen {...props} />}
    </ClubToolGate>
  );
}
