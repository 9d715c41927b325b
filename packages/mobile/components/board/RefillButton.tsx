import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PairingMutation } from '../../hooks/useBoardMutations';
import { Button } from '../ui/Button';

interface RefillButtonProps {
  courtNumber: number;
  /** Frees the court even if that game's score is still in the write queue. */
  finishedGameId?: string;
  isLoading: boolean;
  onRefill: PairingMutation['mutate'];
  style?: StyleProp<ViewStyle>;
}

export function RefillButton({
  courtNumber,
  finishedGameId,
  isLoading,
  onRefill,
  style,
}: RefillButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      label={t('board.refill.action')}
      accessibilityLabel={t('board.refill.actionLabel', { number: courtNumber })}
      icon="start"
      variant="tinted"
      size="small"
      loading={isLoading}
      onPress={() => onRefill({ type: 'refill', courtNumber, finishedGameId })}
      style={style}
    />
  );
}
