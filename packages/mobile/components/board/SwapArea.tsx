import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import type { PlayerSwap } from '../../hooks/usePlayerSwap';
import type { BoardPlayer } from '../../utils/boardView';
import { PlayerChip } from './PlayerChip';
import { SwapContext } from './SwapContext';

const TRAVEL_DURATION_MS = 320;

interface Travel {
  player: BoardPlayer;
  from: LayoutRectangle;
  to: LayoutRectangle;
}

interface SwapAreaProps {
  swap: PlayerSwap;
  players: BoardPlayer[];
  children: ReactNode;
}

function measureView(view: View, container: View): Promise<LayoutRectangle> {
  return new Promise((resolve) =>
    view.measureLayout(container, (x, y, width, height) => resolve({ x, y, width, height })),
  );
}

function TravellingChip({ player, from, to }: Travel): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: TRAVEL_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const style = useAnimatedStyle(() => ({
    width: interpolate(progress.get(), [0, 1], [from.width, to.width]),
    transform: [
      { translateX: interpolate(progress.get(), [0, 1], [from.x, to.x]) },
      { translateY: interpolate(progress.get(), [0, 1], [from.y, to.y]) },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.travellingChip, style]}>
      <PlayerChip player={player} variant="court" isSelected />
    </Animated.View>
  );
}

/**
 * Makes the chips inside it swappable. A swap is drawn with copies above the cards, since a chip
 * cannot leave its own card.
 */
export function SwapArea({ swap, players, children }: SwapAreaProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const containerRef = useRef<View>(null);
  const chipsRef = useRef(new Map<string, View>());
  const [travels, setTravels] = useState<Travel[]>([]);

  useEffect(() => {
    if (travels.length === 0) return;
    const timeout = setTimeout(() => setTravels([]), TRAVEL_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [travels]);

  async function animateSwap(membershipIds: string[]): Promise<void> {
    const container = containerRef.current;
    const [first, second] = membershipIds.map((id) =>
      players.find((player) => player.membershipId === id),
    );
    const [firstChip, secondChip] = membershipIds.map((id) => chipsRef.current.get(id));
    if (!container || !first || !second || !firstChip || !secondChip) return;
    const [from, to] = await Promise.all([
      measureView(firstChip, container),
      measureView(secondChip, container),
    ]);
    setTravels([
      { player: first, from, to },
      { player: second, from: to, to: from },
    ]);
  }

  function selectPlayer(membershipId: string): void {
    const swappedIds = swap.selectPlayer(membershipId);
    if (swappedIds && !isMotionReduced) void animateSwap(swappedIds);
  }

  function registerChip(membershipId: string, view: View | null): void {
    if (view) chipsRef.current.set(membershipId, view);
    else chipsRef.current.delete(membershipId);
  }

  const selectedId = swap.selectedPlayer?.membershipId ?? null;
  const hiddenIds = travels.map(({ player }) => player.membershipId);

  return (
    <SwapContext
      value={swap.isEnabled ? { selectedId, hiddenIds, selectPlayer, registerChip } : null}
    >
      <View ref={containerRef} collapsable={false} style={styles.container}>
        {children}
        {travels.map((travel) => (
          <TravellingChip key={travel.player.membershipId} {...travel} />
        ))}
      </View>
    </SwapContext>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  travellingChip: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
