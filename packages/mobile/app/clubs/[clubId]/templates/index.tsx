import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRoute } from '../../../../components/club/ClubRoute';
import { SessionCardSkeleton } from '../../../../components/session/SessionSkeletons';
import { TemplatesScreen } from '../../../../components/template/TemplatesScreen';

export default function TemplatesRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubRoute
      title={t('template.title')}
      isOrganiserOnly
      skeleton={<SessionCardSkeleton buttonCount={1} />}
    >
      {(club) => <TemplatesScreen club={club} />}
    </ClubRoute>
  );
}
