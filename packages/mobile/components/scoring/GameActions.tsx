import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVoidGame } from '../../hooks/useGame';
import type { BoardGame } from '../../utils/boardView';
import { showErrorToast, showToast } from '../../utils/toast';
import { HeaderStatus } from '../board/HeaderStatus';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

interface GameActionsProps {
  game: BoardGame;
  isInProgress: boolean;
  canVoid: boolean;
}

/** The header's actions: the live mark, and voiding for organisers. */
export function GameActions({ game, isInProgress, canVoid }: GameActionsProps): ReactElement {
  const { t } = useTranslation();
  const voidGame = useVoidGame(game.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    voidGame.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('scoring.void.done'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      {isInProgress && <HeaderStatus status="live" />}
      {canVoid && (
        <IconButton
          icon="delete"
          color="textSecondary"
          label={t('scoring.void.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('scoring.void.title')}
        message={t('scoring.void.message')}
        confirmLabel={t('scoring.void.confirm')}
        destructive
        loading={voidGame.isPending}
        onConfirm={handleConfirm}
      />
    </>
  );
}
