import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { layout, radius, shadows, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { useOverlayStore } from '../../store/overlayStore';
import type { ToastAction, ToastType } from '../../utils/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastParams = ToastConfigParams<{ action?: ToastAction } | undefined>;

interface ToastCardProps {
  type: ToastType;
  params: ToastParams;
}

const iconColors = { success: 'success', error: 'danger', info: 'primary' } as const;

function ToastCard({ type, params }: ToastCardProps): ReactElement | null {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { text1: message, isVisible, hide } = params;
  const action = params.props?.action;

  useEffect(() => {
    if (isVisible && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  if (!message) return null;
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.borderStrong }]}
    >
      <Icon name={type} color={iconColors[type]} />
      <Text variant="labelBold" style={[styles.message, isLargeText && styles.fullRowMessage]}>
        {message}
      </Text>
      {action && isVisible && (
        <Button
          label={action.label}
          variant="text"
          size="small"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params: ToastParams) => <ToastCard type="success" params={params} />,
  error: (params: ToastParams) => <ToastCard type="error" params={params} />,
  info: (params: ToastParams) => <ToastCard type="info" params={params} />,
};

/** Shows toasts under the screen's header, clear of its title, its offline bar and its footer. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = useOverlayStore((state) => state.headerHeight);

  // `topOffset` is fixed when a toast appears, so the container follows a later change of screen.
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        { top: Math.max(headerHeight, insets.top) },
      ]}
    >
      <Toast config={toastConfig} topOffset={spacing.sm} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast rests above the container, where it would otherwise take the header's presses.
  container: { overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.sm,
    width: '92%',
    maxWidth: layout.contentMaxWidth - 2 * spacing.lg,
    minHeight: layout.controlHeight,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  // The action wraps to a row of its own.
  fullRowMessage: { minWidth: '80%' },
});
