import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
}

/** A screen whose children scroll, with the gutter around them and the card gap between them. */
export function Screen({ onRefresh, children, ...frame }: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScreenFrame {...frame}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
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
