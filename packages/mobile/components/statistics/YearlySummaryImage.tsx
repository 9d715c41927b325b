import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { calculateWinRate } from '../../utils/statistics';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { ImageText } from '../reports/ImageText';
import { SummaryImage } from '../reports/SummaryImage';
import { Row } from '../ui/Stack';
import { YearlyDetails } from './YearlyDetails';

interface YearlySummaryImageProps {
  ref: Ref<View>;
  player: Schemas['Player'];
  clubName: string;
  summary: Schemas['YearlySummary'];
}

export function YearlySummaryImage({
  ref,
  player,
  clubName,
  summary,
}: YearlySummaryImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { record } = summary;

  return (
    <SummaryImage
      ref={ref}
      caption={t('statistics.year.heading')}
      heading={
        <>
          <ImageText variant="figureScore">{summary.year}</ImageText>
          <Row gap="md">
            <Avatar
              avatar={player.avatar}
              displayName={player.displayName}
              size={48}
              ringColor={colors.onHero}
            />
            <View style={styles.name}>
              <PlayerName player={player} variant="heading" color="onHero" />
            </View>
          </Row>
        </>
      }
      figures={[
        { label: t('statistics.gameCount'), value: formatNumber(record.gameCount) },
        { label: t('statistics.winCount'), value: formatNumber(record.winCount) },
        { label: t('statistics.winRate'), value: formatPercent(calculateWinRate(record)) },
      ]}
      footnote={clubName}
    >
      <YearlyDetails summary={summary} />
    </SummaryImage>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
