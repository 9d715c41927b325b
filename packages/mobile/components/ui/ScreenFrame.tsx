import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useTheme } from '../../hooks/useTheme';
import { useOverlayStore } from '../../store/overlayStore';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** App-wide status, such as the offline bar, that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Replaces the standard header; null removes it. */
  header?: ReactNode;
  /** Pinned under the header. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Raises the tablet width cap, for content in several columns. */
  wide?: boolean;
  children?: ReactNode;
}

/** Safe areas, header and footer around a body that manages its own scrolling. */
export function ScreenFrame({
  header,
  toolbar,
  footer,
  wide = false,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardVisible();
  const [headerHeight, setHeaderHeight] = useState(0);

  useEffect(() => {
    if (isFocused && headerHeight > 0) useOverlayStore.setState({ headerHeight });
  }, [isFocused, headerHeight]);

  const { variant = 'stack' } = headerProps;
  const isHero = variant === 'hero';
  // The tab bar and the keyboard each cover the bottom inset.
  const bottomInset = variant === 'stack' && !isKeyboardVisible ? insets.bottom : 0;
  const column = [
    styles.column,
    { maxWidth: wide ? layout.wideContentMaxWidth : layout.contentMaxWidth },
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {isHero && isFocused && <StatusBar style="light" />}
      <View
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        style={{ paddingTop: insets.top, backgroundColor: colors[isHero ? 'hero' : 'page'] }}
      >
        <View style={column}>
          {header === undefined ? <ScreenHeader {...headerProps} /> : header}
          {banner}
          {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        </View>
      </View>
      <View style={[styles.fill, column, !footer && { paddingBottom: bottomInset }]}>
        {children}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.card,
              borderColor: colors.border,
              paddingBottom: Math.max(bottomInset, spacing.md),
            },
          ]}
        >
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { borderTopWidth: 1, paddingTop: spacing.md },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
