import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface DividerProps {
  inset?: boolean;
}

export function Divider({ inset = false }: DividerProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.line, inset && styles.inset, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { marginHorizontal: spacing.lg },
});
