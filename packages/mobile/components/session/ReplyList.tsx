import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useHasRecentlyChanged } from '../../hooks/useHasRecentlyChanged';
import { sendReply } from '../../hooks/useReplies';
import type { SessionDetail } from '../../hooks/useSession';
import { useSessionRoster, type RosterEntry } from '../../hooks/useSessionRoster';
import type { ReplyChoice } from '../../utils/replyView';
import { isOrganiser } from '../../utils/roles';
import { isParticipant } from '../../utils/sessionRules';
import { ListCardItem } from '../ui/ListCard';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { ApplicationList } from '../visitors/ApplicationList';
import { AttendeeCard } from './AttendeeCard';
import { ProxyReplySheet } from './ProxyReplySheet';
import { ReplyRow } from './ReplyRow';

interface ReplyListProps {
  session: SessionDetail;
  onRefresh: () => Promise<unknown>;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

const SECTION_STATES = ['waitlisted', 'undecided', 'notReplied', 'absent'] as const;

export function ReplyList({ session, onRefresh, children }: ReplyListProps): ReactElement {
  const { t } = useTranslation();
  const roster = useSessionRoster(session);
  // The id outlives the sheet's closing, so that its content stays during the animation.
  const [sheet, setSheet] = useState({ membershipId: '', isOpen: false });
  const canOrganise = isOrganiser(session.myRole);
  const canReplyForOthers = canOrganise && session.status === 'open';

  const rows = SECTION_STATES.flatMap((state) =>
    roster
      .filter(({ reply }) => reply.state === state)
      .map((entry, index, section) => ({ entry, state, index, count: section.length })),
  );
  // An answered row leaves its section, so the second tap of a double tap would hit the next row.
  // Only quick replies count: a reply from another phone must not make a tap go unanswered.
  const [quickReplyIds, setQuickReplyIds] = useState<string[]>([]);
  const movedRowCount = roster.filter(
    ({ player, reply }) =>
      reply.state !== 'notReplied' && quickReplyIds.includes(player.membershipId),
  ).length;
  const areQuickRepliesDisabled = useHasRecentlyChanged(quickReplyIds.length + movedRowCount);
  const sheetEntry = roster.find(({ player }) => player.membershipId === sheet.membershipId);

  function sendQuickReply({ player }: RosterEntry, choice: ReplyChoice): void {
    setQuickReplyIds([...quickReplyIds, player.membershipId]);
    sendReply(session.id, player.membershipId, choice);
  }

  function getPressHandler({ player }: RosterEntry): (() => void) | undefined {
    const { membershipId } = player;
    if (canReplyForOthers) return () => setSheet({ membershipId, isOpen: true });
    if (session.myRole === 'visitor' || player.role === 'visitor') return undefined;
    return () => router.push(`/members/${membershipId}`);
  }

  return (
    <>
      <ScreenList
        data={rows}
        keyExtractor={({ entry }) => entry.player.membershipId}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            {children}
            {canOrganise && <ApplicationList sessionId={session.id} clubId={session.clubId} />}
            {isParticipant(session) && (
              <AttendeeCard
                session={session}
                attendees={roster.filter(({ reply }) => reply.state === 'attending')}
                canAddGuest={canReplyForOthers}
                getPressHandler={getPressHandler}
              />
            )}
          </>
        }
        renderItem={({ item: { entry, state, index, count } }) => (
          <View style={index === count - 1 && styles.sectionPart}>
            {index === 0 && (
              <View style={styles.sectionPart}>
                <SectionHeader title={t(`session.states.${state}`)} count={count} />
              </View>
            )}
            <ListCardItem isFirst={index === 0} isLast={index === count - 1}>
              <ReplyRow
                entry={entry}
                onQuickReply={
                  canReplyForOthers ? (choice) => sendQuickReply(entry, choice) : undefined
                }
                areQuickRepliesDisabled={areQuickRepliesDisabled}
                onPress={getPressHandler(entry)}
              />
            </ListCardItem>
          </View>
        )}
      />
      {sheetEntry && (
        <ProxyReplySheet
          visible={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
          session={session}
          entry={sheetEntry}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sectionPart: { paddingBottom: spacing.md } });
