import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../components/club/ClubRoute';
import { ClaimScreen } from '../../../components/roster/ClaimScreen';

export default function ClaimRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute title={t('roster.claim.title')}>{(club) => <ClaimScreen club={club} />}</ClubRoute>
  );
}
