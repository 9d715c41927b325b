import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../../components/club/ClubRoute';
import { TemplatesScreen } from '../../../../components/template/TemplatesScreen';

export default function TemplatesRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute title={t('template.title')} isOrganiserOnly>
      {(club) => <TemplatesScreen club={club} />}
    </ClubRoute>
  );
}
