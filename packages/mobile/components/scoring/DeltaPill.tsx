import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDelta } from '../../utils/formatNumber';
import { Pill } from '../ui/Pill';

interface DeltaPillProps {
  delta: number;
}

export function DeltaPill({ delta }: DeltaPillProps): ReactElement {
  const changeTone = delta > 0 ? 'success' : 'danger';
  return (
    <Pill
      label={formatDelta(delta)}
      tone={delta === 0 ? 'neutral' : changeTone}
      figure
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { minWidth: 48, justifyContent: 'center' },
});
