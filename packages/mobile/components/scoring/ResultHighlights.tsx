import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { isTitleKey } from '../../utils/titles';
import { TierBadge } from '../avatar/TierBadge';
import { Medal } from '../titles/Medal';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type PlayerResult = Schemas['GameDetailPlayer'];

interface ResultHighlightsProps {
  results: PlayerResult[];
}

const EMBLEM_SIZE = 40;

/** Groups display names by each key that `getKeys` returns for a player. */
function groupNames<Key>(
  results: PlayerResult[],
  getKeys: (result: PlayerResult) => Key[],
): [Key, string[]][] {
  const names = new Map<Key, string[]>();
  for (const result of results) {
    for (const key of getKeys(result)) {
      names.set(key, [...(names.get(key) ?? []), result.player.displayName]);
    }
  }
  return [...names];
}

function listNewTiers(
  { ratingChange: change }: PlayerResult,
  direction: 1 | -1,
): Schemas['Tier'][] {
  const hasMoved = change && change.tierAfter !== change.tierBefore;
  return hasMoved && Math.sign(change.delta) === direction ? [change.tierAfter] : [];
}

/** One tile per new tier or title, with everyone who reached it. */
export function ResultHighlights({ results }: ResultHighlightsProps): ReactElement | null {
  const { t } = useTranslation();

  const createTierTiles = (direction: 1 | -1): HighlightProps[] =>
    groupNames(results, (result) => listNewTiers(result, direction)).map(([tier, names]) => ({
      emblem: <TierBadge tier={tier} size={EMBLEM_SIZE} />,
      caption: t(direction > 0 ? 'scoring.result.tierUp' : 'scoring.result.tierDown'),
      label: t(`profile.tiers.${tier}`),
      tone: direction > 0 ? 'primary' : 'neutral',
      names,
    }));
  const titleTiles = groupNames(results, (result) => result.newTitleKeys.filter(isTitleKey)).map(
    ([key, names]): HighlightProps => ({
      emblem: <Medal titleKey={key} size={EMBLEM_SIZE} />,
      caption: t('scoring.result.newTitle'),
      label: t(`titles.catalogue.${key}.name`),
      tone: 'warning',
      names,
    }),
  );
  const tiles = [...createTierTiles(1), ...titleTiles, ...createTierTiles(-1)];
  if (tiles.length === 0) return null;

  return (
    <Row wrap align="stretch">
      {tiles.map((tile) => (
        <Highlight key={`${tile.caption}:${tile.label}`} {...tile} />
      ))}
    </Row>
  );
}

interface HighlightProps {
  emblem: ReactNode;
  caption: string;
  label: string;
  names: string[];
  tone: Tone;
}

function Highlight({ emblem, caption, label, names, tone }: HighlightProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Row
      accessible
      style={[
        styles.tile,
        isLargeText && styles.fullWidth,
        { backgroundColor: colors[`${tone}Wash`] },
      ]}
    >
      {emblem}
      <View style={styles.fill}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="labelBold">{label}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {names.join(t('board.listSeparator'))}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%', padding: spacing.sm, borderRadius: radius.card },
  fullWidth: { flexBasis: '100%' },
  fill: { flex: 1 },
});
