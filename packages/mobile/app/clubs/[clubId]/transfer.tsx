import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../components/club/ClubRoute';
import { TransferOwnershipScreen } from '../../../components/roster/TransferOwnershipScreen';

export default function TransferOwnershipRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute title={t('club.settings.transfer')} isOrganiserOnly>
      {(club) => <TransferOwnershipScreen club={club} />}
    </ClubRoute>
  );
}
