import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing } from '../../constants/theme';
import type { Me } from '../../hooks/useMe';
import { useTheme } from '../../hooks/useTheme';
import { useTitleText } from '../../hooks/useTitleText';
import type { Schemas } from '../../services/api/types';
import { Avatar } from '../avatar/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RatingSummary } from './RatingSummary';
import { TierProgress } from './TierProgress';

interface OwnProfileCardProps {
  me: Me;
  /** Undefined while it loads, and for a user without a club. */
  card: Schemas['MemberCard'] | undefined;
  isCardLoading: boolean;
}

const AVATAR_SIZE = 84;

export function OwnProfileCard({ me, card, isCardLoading }: OwnProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getTitleName } = useTitleText();
  const titleName = me.titleKey && getTitleName(me.titleKey);
  const displayName = me.displayName ?? '';
  const standing = card?.standing;
  const nextTier = standing?.nextTier;
  const caption = standing?.rank
    ? t('profile.rank', { club: card?.clubName, rank: standing.rank })
    : (card?.clubName ?? t('profile.editHint'));

  return (
    <Card>
      <Row gap="lg">
        <Touchable
          aria-label={t('profile.editAvatar')}
          onPress={() => router.push('/profile/avatar')}
        >
          <Avatar avatar={me.avatar} displayName={displayName} size={AVATAR_SIZE} />
          <View
            style={[
              styles.editBadge,
              { backgroundColor: colors.primary, borderColor: colors.card },
            ]}
          >
            <Icon name="edit" size="sm" color="onFill" />
          </View>
        </Touchable>
        <View style={styles.fill}>
          <Touchable
            aria-label={`${displayName}, ${t('profile.edit')}`}
            onPress={() => router.push('/profile/edit')}
            style={styles.name}
          >
            <Row wrap style={[styles.shrinkable, styles.labels]}>
              <Text variant="heading" numberOfLines={2} compact style={styles.shrinkable}>
                {displayName}
              </Text>
              {me.isPro && <Pill label={t('pro.badge')} tone="violet" filled figure />}
              {titleName && <Pill label={titleName} tone="warning" />}
            </Row>
            <Icon name="forward" color="neutralGraphic" />
          </Touchable>
          {standing && <RatingSummary standing={standing} />}
          {isCardLoading && <Skeleton width="70%" height={32} />}
          {!isCardLoading && !nextTier && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
      </Row>
      {nextTier && <TierProgress nextTier={nextTier} caption={caption} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  labels: { rowGap: spacing.xxs },
  shrinkable: { flexShrink: 1 },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
  },
  editBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs + spacing.xxs,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
