import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayStore } from '../../store/overlayStore';

/** Renders sheets above `children`, and hides `children` from TalkBack while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useOverlayStore((state) => state.openSheetIds.length > 0);

  return (
    <BottomSheetModalProvider>
      {/* A flattened view would be created on each opening, which reparents the native screens. */}
      <View
        collapsable={false}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
