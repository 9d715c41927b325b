import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  count?: number | string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

/** Its top margin raises the screen's gap between cards to the gap between sections. */
export function SectionHeader({
  title,
  count,
  action,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="bodyBold" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && <Pill label={String(count)} figure />}
      <View style={styles.spacer} />
      {trailing}
      {action && (
        <Touchable hitSlop={spacing.md} onPress={action.onPress} style={styles.action}>
          <Text variant="labelBold" color="primary" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  title: { flexShrink: 1 },
  action: { maxWidth: '50%' },
  spacer: { flex: 1 },
});
