import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';

const THREE_COLUMN_WIDTH = 1080;

interface CourtGridProps {
  /** Each with a `key`. */
  courts: ReactElement[];
}

function getColumnCount(width: number, courtCount: number): number {
  if (width >= THREE_COLUMN_WIDTH && courtCount > 2) return 3;
  return width >= layout.tabletBreakpoint ? 2 : 1;
}

export function CourtGrid({ courts }: CourtGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const cellWidth = `${100 / getColumnCount(width, courts.length)}%` as const;

  return (
    <View style={styles.grid}>
      {courts.map((court) => (
        <View key={court.key} style={[styles.cell, { width: cellWidth }]}>
          {court}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
