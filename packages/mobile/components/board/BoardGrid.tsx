import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';

const THREE_COLUMN_WIDTH = 1080;

interface BoardGridProps {
  /** Each with a `key`. */
  cells: ReactElement[];
}

function getColumnCount(width: number, cellCount: number): number {
  if (width >= THREE_COLUMN_WIDTH && cellCount > 2) return 3;
  return width >= layout.tabletBreakpoint ? 2 : 1;
}

/** One column on a phone, and two or three on a tablet. */
export function BoardGrid({ cells }: BoardGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const cellWidth = `${100 / getColumnCount(width, cells.length)}%` as const;

  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.key} style={[styles.cell, { width: cellWidth }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
