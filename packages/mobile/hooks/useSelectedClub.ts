import { useSelectedClubStore } from '../store/selectedClubStore';
import type { Club } from './useClubs';

interface SelectedClub {
  club: Club | undefined;
  selectClub: (clubId: string) => void;
}

/** The club that the user last chose, or the first of `clubs` when that one is not among them. */
export function useSelectedClub(clubs: readonly Club[] | undefined): SelectedClub {
  const { clubId, selectClub } = useSelectedClubStore();
  return { club: clubs?.find((club) => club.id === clubId) ?? clubs?.[0], selectClub };
}
