import { BottomSheetFlatList, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTheme } from '../../hooks/useTheme';
import { registerOpenSheet, useOverlayStore } from '../../store/overlayStore';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './SheetParts';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  /** Called on a drag down, a press on the backdrop or Android's back button. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /**
   * Rendered in a portal, one render late. Contexts provided inside the screen do not reach it, and
   * a text input must hold its state inside it, or the late value breaks kana conversion.
   */
  children?: ReactNode;
}

interface SheetListProps<Item> {
  /** Virtualised rows after `children`. */
  list?: Pick<FlatListProps<Item>, 'data' | 'keyExtractor' | 'renderItem'>;
}

/** The sheet takes its height from the first render, so these rows must fill a tall screen. */
const INITIAL_ROW_COUNT = 24;

export function Sheet<Item>({
  visible,
  onClose,
  title,
  subtitle,
  footer,
  children,
  list,
}: SheetProps & SheetListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetId = useId();
  const isCovered = useOverlayStore((state) => state.openSheetIds.slice(0, -1).includes(sheetId));
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  // The portal is above the navigator, so the sheet would cover a screen that a push or link opens.
  const isPresented = useIsFocused() && visible;

  useEffect(() => {
    if (isPresented === isPresentedRef.current) return;
    isPresentedRef.current = isPresented;
    Keyboard.dismiss();
    if (isPresented) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isPresented]);

  useEffect(() => (isPresented ? registerOpenSheet(sheetId) : undefined), [isPresented, sheetId]);

  useBackHandler(isPresented, onClose);

  function handleDismiss(): void {
    const wasDismissedByUser = isPresentedRef.current;
    isPresentedRef.current = false;
    if (wasDismissedByUser) onClose();
  }

  // TalkBack has no modal views, so it would reach a sheet under another one.
  const importantForAccessibility = isCovered ? 'no-hide-descendants' : 'auto';
  const bottomSpace = footer ? footerHeight + spacing.xs : bottomPadding;
  const content = (
    <>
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
    </>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.xxl}
      onDismiss={handleDismiss}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - layout.contentMaxWidth) / 2) }}
    >
      {list ? (
        <BottomSheetFlatList
          {...list}
          importantForAccessibility={importantForAccessibility}
          initialNumToRender={INITIAL_ROW_COUNT}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={<View style={styles.listHeader}>{content}</View>}
          ListFooterComponent={<View style={{ height: bottomSpace }} />}
          contentContainerStyle={[styles.content, styles.list]}
          onAccessibilityEscape={onClose}
        />
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          importantForAccessibility={importantForAccessibility}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: bottomSpace }]}
          >
            {content}
          </View>
        </BottomSheetScrollView>
      )}
      {/* The sheet takes its height from the scroll content, which reserves the footer's space. */}
      {footer ? (
        <View
          importantForAccessibility={importantForAccessibility}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              backgroundColor: colors.card,
              marginTop: -footerHeight,
              paddingBottom: bottomPadding,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  list: { gap: spacing.sm },
  listHeader: { gap: spacing.md, paddingBottom: spacing.xs },
  titles: { gap: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
