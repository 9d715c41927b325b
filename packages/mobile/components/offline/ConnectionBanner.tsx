import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { radius, spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { useRefusedWrites, useUnsentWrites } from '../../hooks/usePendingWrites';
import { useTheme } from '../../hooks/useTheme';
import { useWriteQueueStore } from '../../services/writeQueue/writeQueueStore';
import { useConnectionStore } from '../../store/connectionStore';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface BannerContent {
  tone: Tone;
  icon: IconName;
  message: string;
  hasDetails: boolean;
}

function useBannerContent(): BannerContent | null {
  const { t } = useTranslation();
  const { isOnline, isServerReachable } = useConnectionStore();
  const isStalled = useWriteQueueStore((state) => state.isStalled);
  const unsentCount = useUnsentWrites().length;
  const refusedCount = useRefusedWrites().length;
  const hasSavedData = Boolean(useMe().data?.displayName);
  const unsentMessage = t('offline.unsentCount', { count: unsentCount });

  if (!isOnline || !isServerReachable) {
    const cause = t(isOnline ? 'offline.serverUnreachable' : 'offline.noConnection');
    const detail = unsentCount > 0 ? unsentMessage : t('offline.showingSaved');
    return {
      tone: 'warning',
      icon: isOnline ? 'serverUnreachable' : 'offline',
      message: hasSavedData || unsentCount > 0 ? `${cause} · ${detail}` : cause,
      hasDetails: unsentCount + refusedCount > 0,
    };
  }
  if (refusedCount > 0) {
    const message = t('offline.refusedCount', { count: refusedCount });
    return { tone: 'danger', icon: 'error', message, hasDetails: true };
  }
  if (isStalled && unsentCount > 0) {
    return { tone: 'warning', icon: 'queued', message: unsentMessage, hasDetails: true };
  }
  return null;
}

/** The slim bar under every header, for a lost connection and for writes that need attention. */
export function ConnectionBanner(): ReactElement | null {
  const { colors } = useTheme();
  const content = useBannerContent();
  const pathname = usePathname();
  if (!content) return null;

  const { tone, icon, message } = content;
  const isLink = content.hasDetails && pathname !== '/unsent';
  const bar = (
    <View aria-live="polite" style={[styles.bar, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size="sm" color={tone} />
      <Text variant="captionBold" color={tone} compact style={styles.message}>
        {message}
      </Text>
      {isLink && <Icon name="forward" size="sm" color={tone} />}
    </View>
  );

  if (!isLink) return bar;
  return (
    <Touchable aria-label={message} hitSlop={spacing.sm} onPress={() => router.push('/unsent')}>
      {bar}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  message: { flex: 1 },
});
