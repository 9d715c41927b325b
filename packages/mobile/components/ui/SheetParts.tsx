// These replace the library's default parts, which screen readers announce in English as sliders.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Keeps VoiceOver inside the sheet while it is open. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.borderStrong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  indicator: { width: 36, height: 4, borderRadius: radius.full },
});
