import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../components/club/ClubRoute';
import { EditClubScreen } from '../../../components/club/EditClubScreen';

export default function EditClubRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute title={t('club.settings.edit')} isOrganiserOnly>
      {(club) => <EditClubScreen club={club} />}
    </ClubRoute>
  );
}
