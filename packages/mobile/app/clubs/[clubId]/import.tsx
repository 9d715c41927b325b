import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../components/club/ClubRoute';
import {
  RosterImportScreen,
  RosterImportSkeleton,
} from '../../../components/roster/RosterImportScreen';

export default function RosterImportRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute title={t('roster.import.title')} skeleton={<RosterImportSkeleton />} isOrganiserOnly>
      {(club) => <RosterImportScreen club={club} />}
    </ClubRoute>
  );
}
