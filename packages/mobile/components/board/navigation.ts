import { router } from 'expo-router';

export function openBoard(sessionId: string): void {
  router.push(`/sessions/${sessionId}/board`);
}

export function openGame(sessionId: string, gameId: string): void {
  router.push(`/sessions/${sessionId}/games/${gameId}`);
}

export function returnToReplies(sessionId: string): void {
  router.dismissTo(`/sessions/${sessionId}?tab=replies`);
}
