import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProLock } from '../pro/ProLock';

export function DuesLock(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProLock
      scope="club"
      icon="dues"
      title={t('dues.title')}
      description={t('dues.lock.description')}
      benefits={[t('dues.lock.automatic'), t('dues.lock.exemptions'), t('dues.lock.totals')]}
    />
  );
}
