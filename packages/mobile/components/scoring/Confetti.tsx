import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';

/** Positions are percentages of the parent, and leave its middle free. */
const PIECES = [
  { left: 0, top: 4, angle: 10, color: 'gold' },
  { left: 9, top: 16, angle: 25, color: 'primaryGraphic' },
  { left: 22, top: 12, angle: -40, color: 'violetGraphic' },
  { left: 18, top: 38, angle: 50, color: 'roseGraphic' },
  { left: 3, top: 52, angle: -20, color: 'successGraphic' },
  { left: 12, top: 76, angle: 30, color: 'gold' },
  { left: 78, top: 18, angle: 40, color: 'primaryGraphic' },
  { left: 81, top: 42, angle: -35, color: 'gold' },
  { left: 92, top: 8, angle: 15, color: 'roseGraphic' },
  { left: 95, top: 46, angle: 60, color: 'blueGraphic' },
  { left: 87, top: 74, angle: -25, color: 'violetGraphic' },
] as const;

const START_DELAY_MS = 200;
const STAGGER_MS = 40;

/** Reanimated skips the entering animation under reduced motion. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECES.map(({ left, top, angle, color }, index) => (
        <Animated.View
          key={left}
          entering={ZoomIn.delay(START_DELAY_MS + index * STAGGER_MS)}
          style={[styles.position, { left: `${left}%`, top: `${top}%` }]}
        >
          <View
            style={[
              index % 2 === 0 ? styles.strip : styles.square,
              { backgroundColor: colors[color], transform: [{ rotate: `${angle}deg` }] },
            ]}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  position: { position: 'absolute' },
  strip: { width: 10, height: 5, borderRadius: 2 },
  square: { width: 8, height: 8, borderRadius: 2 },
});
