import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DuesLock } from '../../../components/dues/DuesLock';
import { DuesScreen } from '../../../components/dues/DuesScreen';
import { ClubToolGate } from '../../../components/fees/ClubToolGate';

export default function DuesRoute(): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();

  return (
    <ClubToolGate clubId={clubId} title={t('dues.title')} lock={<DuesLock />}>
      {(props) => <DuesScreen {...props} />}
    </ClubToolGate>
  );
}
