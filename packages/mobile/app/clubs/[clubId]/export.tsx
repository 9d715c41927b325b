import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubToolGate } from '../../../components/fees/ClubToolGate';
import { ExportLock } from '../../../components/reports/ExportLock';
import { ExportScreen, ExportSkeleton } from '../../../components/reports/ExportScreen';

export default function ExportRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubToolGate
      title={t('reports.export.title')}
      skeleton={<ExportSkeleton />}
      lock={<ExportLock />}
    >
      {(props) => <ExportScreen {...props} />}
    </ClubToolGate>
  );
}
