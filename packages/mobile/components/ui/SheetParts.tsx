// These replace the library's default parts, which screen readers announce in English as sliders.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useTheme } from '../../hooks/useTheme';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;

/** Keeps VoiceOver inside the sheet while it is open. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** While the keyboard is open, a press closes only the keyboard, so that typed text is kept. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisible();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={CLOSED_INDEX}
      pressBehavior={isKeyboardVisible ? OPEN_INDEX : 'close'}
      onPress={Keyboard.dismiss}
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
