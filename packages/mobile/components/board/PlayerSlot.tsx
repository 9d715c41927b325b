import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Touchable } from '../ui/Touchable';
import { formatUnavailability } from './boardText';
import { PlayerChip, type PlayerChipProps } from './PlayerChip';
import { SwapContext } from './SwapContext';

const RESTING_MAX_WIDTH = 180;

/** A player's chip, which is a button while the line-up can be edited. */
export function PlayerSlot(props: Omit<PlayerChipProps, 'isSelected'>): ReactElement {
  const { t } = useTranslation();
  const swap = useContext(SwapContext);
  const isOnline = useIsOnline();
  const { player, variant, unavailabilityReason } = props;
  const { membershipId, displayName } = player;
  const isAway = variant === 'resting' && unavailabilityReason !== undefined;

  // Offline, availability cannot be changed, so a swap is the only way back from a break.
  if (!swap || (isAway && isOnline)) {
    return (
      <View accessible style={styles[variant]}>
        <PlayerChip {...props} />
      </View>
    );
  }

  const isSelected = swap.selectedId === membershipId;
  const label = unavailabilityReason
    ? [displayName, formatUnavailability(t, player, unavailabilityReason)].join(
        t('board.listSeparator'),
      )
    : displayName;

  return (
    <View
      ref={(view) => swap.registerChip(membershipId, view)}
      collapsable={false}
      style={[styles[variant], swap.hiddenIds.includes(membershipId) && styles.hidden]}
    >
      <Touchable
        aria-label={label}
        accessibilityHint={t('board.swap.hint')}
        accessibilityState={{ selected: isSelected }}
        onPress={() => swap.selectPlayer(membershipId)}
        style={styles.button}
      >
        <PlayerChip {...props} isSelected={isSelected} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  court: { flex: 1 },
  resting: { maxWidth: RESTING_MAX_WIDTH },
  button: { flexGrow: 1 },
  hidden: { opacity: 0 },
});
