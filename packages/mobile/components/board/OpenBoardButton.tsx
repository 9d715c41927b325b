import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { openBoard } from './navigation';

interface OpenBoardButtonProps {
  sessionId: string;
}

/** The session screen's footer while the pairings tab is open. */
export function OpenBoardButton({ sessionId }: OpenBoardButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('board.open')} icon="shuttle" onPress={() => openBoard(sessionId)} />;
}
