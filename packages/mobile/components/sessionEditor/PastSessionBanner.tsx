import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';

/** Warns that the server will close a session whose end has passed. */
export function PastSessionBanner(): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      icon="history"
      message={t('session.editor.past.title')}
      detail={t('session.editor.past.detail')}
    />
  );
}
