import { isOrganiser } from '../utils/roles';
import { useClubs, type Club } from './useClubs';

/** The clubs in which the user can create a session. Empty until the clubs have loaded. */
export function useOrganisedClubs(): Club[] {
  return useClubs().data?.filter(({ role }) => isOrganiser(role)) ?? [];
}
