import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { BoardPlayer } from '../../utils/boardView';
import { Banner } from '../ui/Banner';

/** A longer name would wrap the hint and move the courts between the two taps. */
const MAX_NAME_LENGTHS = { ja: 6, en: 14 } as const;

interface SwapHintProps {
  selectedPlayer: BoardPlayer | undefined;
}

export function SwapHint({ selectedPlayer }: SwapHintProps): ReactElement {
  const { t } = useTranslation();
  const maxLength = MAX_NAME_LENGTHS[useLanguage()];
  if (!selectedPlayer) return <Banner tone="neutral" icon="swap" message={t('board.swap.hint')} />;

  const characters = Array.from(selectedPlayer.displayName);
  const name =
    characters.length > maxLength
      ? `${characters.slice(0, maxLength - 1).join('')}…`
      : selectedPlayer.displayName;
  return <Banner tone="warning" icon="swap" message={t('board.swap.chooseSecond', { name })} />;
}
