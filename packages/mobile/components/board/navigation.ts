import { router } from 'expo-router';

export function openBoard(sessionId: string): void {
  router.push(`/sessions/${sessionId}/board`);
}

export function openGame(sessionId: string, gameId: string): void {
  router.push(`/sessions/${sessionId}/games/${gameId}`);
}

/** Opens the board in place of the current screen when the board is not in the history. */
export function returnToBoard(sessionId: string): void {
  router.dismissTo(`/sessions/${sessionId}/board`);
}

export function returnToReplies(sessionId: string): void {
  router.dismissTo(`/sessions/${sessionId}?tab=replies`);
}
