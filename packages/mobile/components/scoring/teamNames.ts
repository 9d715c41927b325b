import { i18n } from '../../locales/i18n';
import type { Schemas } from '../../services/api/types';
import { getTeamSlots, type Team } from '../../utils/score';

/** Joins the two names of `team`, from four `players` in slot order. */
export function formatTeamNames(players: Schemas['Player'][], team: Team): string {
  const [first, second] = getTeamSlots(players, team).map((player) => player.displayName);
  return i18n.t('scoring.teamNames', { first, second });
}
