import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../components/club/ClubRoute';
import { ClubSettingsScreen } from '../../../components/club/ClubSettingsScreen';

export default function ClubSettingsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute title={t('club.settings.title')}>
      {(club) => <ClubSettingsScreen club={club} />}
    </ClubRoute>
  );
}
