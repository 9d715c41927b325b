import { getLocalTime, type LocalTime } from '../utils/localTime';
import { useClub } from './useClubs';
import { useNow } from './useNow';

/** The current date and time in the club's zone, or in the device's until the club has loaded. */
export function useClubTime(clubId: string): LocalTime {
  return getLocalTime(useNow(), useClub(clubId).data?.utcOffsetMinutes);
}
