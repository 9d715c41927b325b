import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../services/api/types';
import { formatPercent } from '../../utils/formatNumber';
import { calculateWinRate, countOutcomes } from '../../utils/statistics';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PersonRecordRowProps {
  person: Schemas['PersonRecord'];
}

export function PersonRecordRow({ person }: PersonRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { player, record } = person;
  const winRate = calculateWinRate(record);
  const outcomes = t('ranking.record', countOutcomes(record));

  return (
    <ListRow
      leading={<Avatar avatar={player.avatar} displayName={player.displayName} size={40} />}
      title={<PlayerName player={player} />}
      subtitle={outcomes}
      accessibilityLabel={[player.displayName, outcomes, formatPercent(winRate)].join(', ')}
      hasChevron={false}
      onPress={() => router.push(`/members/${player.membershipId}`)}
      trailing={
        <Column aria-hidden gap="xs" style={styles.rate}>
          <Text variant="figure" align="right">
            {formatPercent(winRate)}
          </Text>
          <ProgressBar progress={winRate} label={t('statistics.winRate')} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  rate: { minWidth: 84 },
});
