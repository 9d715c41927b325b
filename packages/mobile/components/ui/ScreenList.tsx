import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRefreshControl } from './useRefreshControl';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
}

/** The virtualised body of a `ScreenFrame`. */
export function ScreenList<Item>({ onRefresh, ...props }: ScreenListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
