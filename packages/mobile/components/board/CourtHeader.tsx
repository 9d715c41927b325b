import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { BoardGame } from '../../utils/boardView';
import { eventTones } from '../../utils/statistics';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeGame } from './boardText';

interface CourtHeaderProps {
  game: BoardGame;
  isOwn: boolean;
  isGenderSplit: boolean;
}

/** Screen readers hear the whole court here, as one sentence. */
export function CourtHeader({ game, isOwn, isGenderSplit }: CourtHeaderProps): ReactElement {
  const { t } = useTranslation();
  const genders = game.players.map((player) => player.gender);
  const isMixedCourt = isGenderSplit && genders.includes('male') && genders.includes('female');

  return (
    <Row
      accessible
      role="heading"
      aria-label={describeGame(t, game, isOwn)}
      justify="space-between"
      wrap
      style={styles.header}
    >
      <Row>
        <Text variant="bodyBold">{t('board.court', { number: game.courtNumber })}</Text>
        {isMixedCourt ? (
          <Pill label={t('board.mixedCourt')} tone="violet" />
        ) : (
          game.event !== 'OPEN' && (
            <Pill label={t(`board.events.${game.event}`)} tone={eventTones[game.event]} />
          )
        )}
      </Row>
      <Row gap="xs">
        {game.isUnsent && <Pill label={t('offline.notSent')} tone="warning" icon="queued" />}
        {isOwn && <Pill label={t('board.yourCourt')} tone="primary" hasDot />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
});
