import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { formatDate } from '../../utils/formatDate';
import { formatDelta } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

interface RecentGamesProps {
  card: Schemas['MemberCard'];
}

const RESULT_BADGE_SIZE = 36;

export function RecentGames({
  card: { gamesPlayed, winCount, recentGames },
}: RecentGamesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('profile.games.title')} />
      {recentGames.length === 0 ? (
        <Card>
          <EmptyState
            icon="shuttle"
            title={t('profile.games.empty')}
            message={t('profile.games.emptyMessage')}
          />
        </Card>
      ) : (
        <ListCard>
          <Row align="stretch" style={styles.totals}>
            <StatTile label={t('profile.record.games')} value={gamesPlayed} />
            <StatTile label={t('profile.record.wins')} value={winCount} valueColor="success" />
            <StatTile label={t('profile.record.losses')} value={gamesPlayed - winCount} />
          </Row>
          {recentGames.map((game) => (
            <RecentGameRow key={game.gameId} game={game} />
          ))}
        </ListCard>
      )}
    </>
  );
}

function RecentGameRow({ game }: { game: Schemas['RecentGame'] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const isWin = game.pointsFor > game.pointsAgainst;
  const result = isWin ? 'win' : 'loss';
  const tone = isWin ? 'success' : 'neutral';
  const [first, second] = game.opponentNames;

  return (
    <ListRow
      leading={
        <View
          accessible
          role="img"
          aria-label={t(`profile.games.${result}Label`)}
          style={[styles.result, { backgroundColor: colors[`${tone}Tint`] }]}
        >
          <Text variant="labelBold" color={tone} allowFontScaling={false}>
            {t(`profile.games.${result}`)}
          </Text>
        </View>
      }
      title={t('profile.games.opponents', { first, second })}
      subtitle={t('profile.games.partner', {
        date: formatDate(game.date, language, 'day'),
        name: game.partnerName,
      })}
      trailing={
        <View style={styles.score}>
          <Text variant="figure" compact>{`${game.pointsFor} – ${game.pointsAgainst}`}</Text>
          {game.ratingDelta !== null && (
            <Text compact variant="figureSmall" color={isWin ? 'success' : 'danger'}>
              {formatDelta(game.ratingDelta)}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  totals: { padding: spacing.lg },
  result: {
    width: RESULT_BADGE_SIZE,
    height: RESULT_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  score: { alignItems: 'flex-end' },
});
