import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  wrap,
  style,
  ...props
}: StackProps): ReactElement {
  const alignment = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[alignment, wrap && styles.wrap, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
