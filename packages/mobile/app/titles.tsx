import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnClubGate } from '../components/profile/OwnClubGate';
import { TitlesScreen, TitlesSkeleton } from '../components/titles/TitlesScreen';

export default function TitlesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnClubGate title={t('titles.title')} skeleton={<TitlesSkeleton />}>
      {(club) => <TitlesScreen club={club} />}
    </OwnClubGate>
  );
}
