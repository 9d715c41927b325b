import { i18n } from '../locales/i18n';
import type { Schemas } from '../services/api/types';
import type { QueuedWrite } from '../services/writeQueue/types';
import type { ChargeEdit } from './charges';
import { formatYen } from './formatNumber';

type SessionDetail = Schemas['SessionDetail'];

/** Prefixes `change` with the member's name, unless `session` is not cached or does not list them. */
function describeMemberChange(
  session: SessionDetail | undefined,
  membershipId: string,
  change: string,
): string {
  const players = session ? [...session.replies, ...session.unrepliedMembers] : [];
  const player = players.find((candidate) => candidate.membershipId === membershipId);
  return player
    ? i18n.t('offline.writes.memberChange', { name: player.displayName, change })
    : change;
}

function describePayment({ isPaid, amount }: ChargeEdit): string {
  const changes = [
    typeof isPaid === 'boolean' && i18n.t(isPaid ? 'offline.writes.paid' : 'offline.writes.unpaid'),
    typeof amount === 'number' && formatYen(amount),
  ];
  return changes.filter(Boolean).join(' · ') || i18n.t('offline.writes.payment');
}

/** The title of `write` in the list of unsent writes. */
export function describeWrite(write: QueuedWrite, session: SessionDetail | undefined): string {
  switch (write.path) {
    case '/api/v1/sessions/{sessionId}/replies/{membershipId}': {
      const choice = i18n.t(`session.states.${write.body.state}`);
      return describeMemberChange(session, write.params.path.membershipId, choice);
    }
    case '/api/v1/sessions/{sessionId}/payments/{membershipId}':
      return describeMemberChange(
        session,
        write.params.path.membershipId,
        describePayment(write.body),
      );
    case '/api/v1/sessions/{sessionId}/payments/mark-all-paid':
      return i18n.t('offline.writes.allPaid');
    case '/api/v1/sessions/{sessionId}/payments/mark-all-unpaid':
      return i18n.t('offline.writes.allPaidUndone');
    case '/api/v1/rounds/{roundId}/lineup':
      return i18n.t('offline.writes.lineup');
    case '/api/v1/rounds/{roundId}/start':
      return i18n.t('offline.writes.roundStart');
    case '/api/v1/games/{gameId}/score':
      return write.summary ?? i18n.t('offline.writes.score');
  }
}
