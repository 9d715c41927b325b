import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useRefreshControl } from './useRefreshControl';

interface ScreenBodyProps {
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** The scrolling body of a `ScreenFrame`, with the gutter around and the card gap between children. */
export function ScreenBody({ onRefresh, children }: ScreenBodyProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const focusedInputScroll = useFocusedInputScroll();

  return (
    <ScrollView
      {...focusedInputScroll}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
