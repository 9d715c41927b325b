import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProLock } from '../pro/ProLock';
import { ExportSample } from './ExportSample';

export function ExportLock(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProLock
      scope="club"
      icon="export"
      title={t('reports.export.lock.title')}
      description={t('reports.export.lock.description')}
      benefits={[
        t('reports.export.lock.files'),
        t('reports.export.lock.periods'),
        t('reports.export.lock.excel'),
      ]}
    >
      <ExportSample />
    </ProLock>
  );
}
