import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { TierBadge } from '../avatar/TierBadge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const PODIUM_SIZE = 3;
const MAX_STEP_WIDTH = 192;

/** Indexed by rank, so that tied players stand equally high. */
const STEPS = [
  { height: 76, avatarSize: 76, ring: 'gold' },
  { height: 52, avatarSize: 62, ring: 'silver' },
  { height: 38, avatarSize: 62, ring: 'bronze' },
] as const;

/** Indexes of `entries`, from left to right. */
const COLUMN_ORDER = [1, 0, 2] as const;

interface PodiumProps {
  entries: Schemas['RankingEntry'][];
  isLoading: boolean;
}

export function Podium({ entries, isLoading }: PodiumProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Row
      align="flex-end"
      justify="center"
      style={[styles.podium, { backgroundColor: colors.hero }]}
    >
      {COLUMN_ORDER.map((index) => (
        <View key={index} style={styles.column}>
          {isLoading && <PodiumStepSkeleton step={STEPS[index]} />}
          {entries[index] && <PodiumStep entry={entries[index]} />}
        </View>
      ))}
    </Row>
  );
}

interface PodiumStepSkeletonProps {
  step: (typeof STEPS)[number];
}

/** `Skeleton` is too light for the teal header. */
function PodiumStepSkeleton({ step }: PodiumStepSkeletonProps): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.heroInset };

  return (
    <View style={styles.skeleton}>
      <View
        style={[styles.skeletonShape, fill, { width: step.avatarSize, height: step.avatarSize }]}
      />
      <View style={[styles.skeletonShape, styles.skeletonLine, fill]} />
      <View style={[styles.skeletonShape, styles.skeletonLine, fill]} />
      <View style={[styles.step, fill, { height: step.height }]} />
    </View>
  );
}

interface PodiumStepProps {
  entry: Schemas['RankingEntry'];
}

function PodiumStep({ entry }: PodiumStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { player, rank, rating, tier } = entry;
  const step = STEPS[rank - 1] ?? STEPS[2];
  const name = player.displayName;

  return (
    <Touchable
      aria-label={t('ranking.entryLabel', { rank, name, rating, tier: t(`profile.tiers.${tier}`) })}
      onPress={() => router.push(`/members/${player.membershipId}`)}
      style={styles.entry}
    >
      {rank === 1 && <Icon name="crown" size={28} color="gold" />}
      <Avatar
        avatar={player.avatar}
        displayName={name}
        size={step.avatarSize}
        ringColor={colors[step.ring]}
      />
      <View style={styles.name}>
        <PlayerName player={player} variant="labelBold" color="onHero" />
      </View>
      <Row gap="xs">
        <TierBadge tier={tier} size={18} />
        <Text variant="figure" color="onHero">
          {rating}
        </Text>
      </Row>
      <View
        style={[
          styles.step,
          {
            minHeight: step.height,
            backgroundColor: colors[rank === 1 ? 'heroGraphic' : 'heroInset'],
          },
        ]}
      >
        <Text variant="figureLarge" color="onHero" align="center">
          {rank}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  podium: {
    // Without entries, only the header's rounded edge remains.
    minHeight: radius.sheet,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xxl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  column: { flex: 1, maxWidth: MAX_STEP_WIDTH },
  entry: { alignItems: 'center', gap: spacing.xxs },
  name: { maxWidth: '100%' },
  skeleton: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xxl },
  skeletonShape: { borderRadius: radius.full },
  skeletonLine: { width: 56, height: 12 },
  step: {
    alignSelf: 'stretch',
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
});
