import { router, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `tab` has a large title and no back button; `hero` is `tab` on the teal background. */
  variant?: 'stack' | 'tab' | 'hero';
  actions?: ReactNode;
  /** Replaces the navigation of the back button and of Android's back key, to return to an earlier step. */
  onBack?: () => void;
}

/** A screen opened by a link on a cold start has no history, and returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isStack = variant === 'stack';
  const isHero = variant === 'hero';
  const handleBack = onBack ?? navigateBack;

  useBackHandler(useIsFocused() && onBack !== undefined, handleBack);

  return (
    <View style={[styles.header, isStack && styles.stackHeader]}>
      {isStack && <IconButton icon="back" label={t('common.back')} onPress={handleBack} />}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={isStack ? 'subheading' : 'title'}
            color={isHero ? 'onHero' : 'text'}
            numberOfLines={isLargeText ? 2 : 1}
            compact
          >
            {title}
          </Text>
        ) : null}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color={isHero ? 'onHeroSecondary' : 'textSecondary'}
            numberOfLines={1}
            compact
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.rowHeight,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  stackHeader: { paddingLeft: spacing.xxs },
  titles: { flex: 1, marginRight: spacing.sm, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '58%' },
});
