import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateClub, type Club } from '../../hooks/useClubs';
import { leaveSavedForm } from '../ui/leaveSavedForm';
import { ClubForm } from './ClubForm';

interface EditClubScreenProps {
  club: Club;
}

export function EditClubScreen({ club }: EditClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const updateClub = useUpdateClub(club.id);

  return (
    <ClubForm
      title={t('club.settings.edit')}
      submitLabel={t('common.save')}
      initialDetails={club}
      timeZoneWarning={t('club.timeZone.changed')}
      mutation={updateClub}
      onSaved={leaveSavedForm}
    />
  );
}
