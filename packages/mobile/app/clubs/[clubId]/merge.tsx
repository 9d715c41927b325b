import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../components/club/ClubRoute';
import { MergeScreen } from '../../../components/roster/MergeScreen';

export default function MergeRoute(): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();

  return (
    <ClubRoute title={t('roster.merge.title')} isOrganiserOnly>
      {(club) => <MergeScreen club={club} membershipId={membershipId} />}
    </ClubRoute>
  );
}
