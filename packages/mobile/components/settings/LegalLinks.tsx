import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEGAL_PAGES, useOpenLegalPage } from '../../hooks/useLegalPages';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <Row gap="xs" justify="center" wrap>
      {LEGAL_PAGES.map((page) => (
        <Button
          key={page}
          label={t(`settings.${page}`)}
          variant="text"
          size="small"
          onPress={() => openLegalPage(page)}
        />
      ))}
    </Row>
  );
}
