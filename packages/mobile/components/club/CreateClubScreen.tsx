import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateClub } from '../../hooks/useClubs';
import { showToast } from '../../utils/toast';
import { ClubForm, NO_AREA, type ClubDetails } from './ClubForm';
import { returnToClubTab } from './navigation';

const NEW_CLUB_DETAILS: ClubDetails = {
  name: '',
  isPublic: false,
  timeZone: 'Asia/Tokyo',
  ...NO_AREA,
};

export function CreateClubScreen(): ReactElement {
  const { t } = useTranslation();
  const createClub = useCreateClub();

  return (
    <ClubForm
      title={t('club.create.title')}
      submitLabel={t('club.create.submit')}
      initialDetails={NEW_CLUB_DETAILS}
      mutation={createClub}
      onSaved={({ name }) => {
        showToast(t('club.create.done', { name }));
        returnToClubTab();
      }}
    />
  );
}
