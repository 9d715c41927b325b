import type { Schemas } from '../services/api/types';
import type { ReplyView } from '../utils/replyView';
import { useReplyResolver } from './useReplies';
import type { SessionDetail } from './useSession';

export interface RosterEntry {
  player: Schemas['Player'];
  reply: ReplyView;
}

/** Everyone that the viewer may see in the session, with the device's pending replies applied. */
export function useSessionRoster(session: SessionDetail): RosterEntry[] {
  const resolveReply = useReplyResolver();

  return [
    ...session.replies.map((player) => ({ player, stored: player })),
    ...session.unrepliedMembers.map((player) => ({ player, stored: null })),
  ].map(({ player, stored }) => ({
    player,
    reply: resolveReply(session.id, player.membershipId, stored),
  }));
}
