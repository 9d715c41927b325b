import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubFormSkeleton } from '../../../components/club/ClubForm';
import { ClubRoute } from '../../../components/club/ClubRoute';
import { EditClubScreen } from '../../../components/club/EditClubScreen';

export default function EditClubRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute title={t('club.settings.edit')} skeleton={<ClubFormSkeleton />} isOrganiserOnly>
      {(club) => <EditClubScreen club={club} />}
    </ClubRoute>
  );
}
