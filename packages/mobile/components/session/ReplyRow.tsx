import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { RosterEntry } from '../../hooks/useSessionRoster';
import { getChoice, type ReplyChoice } from '../../utils/replyView';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { ReplyPill } from './ReplyPill';

interface ReplyRowProps {
  entry: RosterEntry;
  /** Adds attend and decline buttons while the entry has no reply. */
  onQuickReply?: (choice: ReplyChoice) => void;
  areQuickRepliesDisabled: boolean;
  onPress?: () => void;
}

export function ReplyRow({
  entry: { player, reply },
  onQuickReply,
  areQuickRepliesDisabled,
  onPress,
}: ReplyRowProps): ReactElement {
  const { t } = useTranslation();
  const name = player.displayName;
  const hasQuickReplies = onQuickReply !== undefined && getChoice(reply) === null;

  return (
    <Row gap="xxs" style={hasQuickReplies && styles.withQuickReplies}>
      <View style={styles.fill}>
        <ListRow
          leading={
            <>
              {reply.waitPosition !== null && (
                <Row justify="center" style={styles.position}>
                  <Pill label={String(reply.waitPosition)} tone="violet" figure />
                </Row>
              )}
              <Avatar avatar={player.avatar} displayName={name} size={36} />
            </>
          }
          title={<PlayerName player={player} />}
          subtitle={
            reply.isUnsent && (
              <Row>
                <ReplyPill reply={reply} />
              </Row>
            )
          }
          trailing={player.role === 'visitor' && <Pill label={t('session.visitor')} />}
          hasChevron={false}
          onPress={onPress}
        />
      </View>
      {hasQuickReplies && (
        <>
          <IconButton
            icon="check"
            color="primary"
            background="primaryWash"
            label={t('session.proxy.markAttending', { name })}
            disabled={areQuickRepliesDisabled}
            onPress={() => onQuickReply('attending')}
          />
          <IconButton
            icon="absent"
            color="textSecondary"
            label={t('session.proxy.markAbsent', { name })}
            disabled={areQuickRepliesDisabled}
            onPress={() => onQuickReply('absent')}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Digits differ in width, which would move the avatars out of line.
  position: { minWidth: 28 },
  withQuickReplies: { paddingRight: spacing.sm },
});
