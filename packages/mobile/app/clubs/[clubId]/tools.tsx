import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../components/club/ClubRoute';
import { OrganiserToolsScreen } from '../../../components/club/OrganiserToolsScreen';

export default function OrganiserToolsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute title={t('club.tools.title')} isOrganiserOnly>
      {(club) => <OrganiserToolsScreen club={club} />}
    </ClubRoute>
  );
}
