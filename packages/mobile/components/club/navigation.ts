import { router } from 'expo-router';

/** Closes the screens above the tabs and shows the Club tab. */
export function returnToClubTab(): void {
  router.dismissTo('/club');
}
