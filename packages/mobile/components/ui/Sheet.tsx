import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  /** Called on a drag down, a press on the backdrop or Android's back button. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Rendered in a portal: contexts provided inside the screen do not reach it. */
  children?: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

export function Sheet({ visible, onClose, title, subtitle, footer, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, spacing.lg);

  useEffect(() => {
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    Keyboard.dismiss();
    if (visible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [visible]);

  useEffect(() => {
    if (!visible) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [visible]);

  function handleDismiss(): void {
    const wasDismissedByUser = isPresentedRef.current;
    isPresentedRef.current = false;
    if (wasDismissedByUser) onClose();
  }

  function renderFooter(props: BottomSheetFooterProps): ReactElement {
    return (
      <BottomSheetFooter {...props}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors.card, paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      </BottomSheetFooter>
    );
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.xxl}
      onDismiss={handleDismiss}
      backdropComponent={SheetBackdrop}
      footerComponent={footer ? renderFooter : undefined}
      style={{ marginHorizontal: Math.max(0, (width - layout.contentMaxWidth) / 2) }}
      backgroundStyle={[styles.background, { backgroundColor: colors.card }]}
      handleIndicatorStyle={{ backgroundColor: colors.borderStrong }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: footer ? footerHeight + spacing.xs : bottomPadding }]}>
          {title !== undefined && (
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="label" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.sheet },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  titles: { gap: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
