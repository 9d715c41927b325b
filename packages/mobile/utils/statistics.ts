import type { Tone } from '../constants/colors';
import type { Schemas } from '../services/api/types';

type GameRecord = Schemas['GameRecord'];

export interface RatingPoint {
  date: string;
  rating: number;
}

export const eventTones: Record<Schemas['GameEvent'], Tone> = {
  MD: 'blue',
  WD: 'rose',
  XD: 'violet',
  OPEN: 'neutral',
};

export function calculateWinRate({ winCount, gameCount }: GameRecord): number {
  return gameCount === 0 ? 0 : winCount / gameCount;
}

export function calculateAverageMargin(record: GameRecord): number {
  return record.gameCount === 0 ? 0 : (record.pointsFor - record.pointsAgainst) / record.gameCount;
}

export function countOutcomes(record: GameRecord): { winCount: number; lossCount: number } {
  return { winCount: record.winCount, lossCount: record.gameCount - record.winCount };
}

/** Returns the rating before the last `gameCount` games, and after each of them. */
export function listRatingPoints(
  { startingRating, history }: Schemas['RatingStatistics'],
  gameCount = Infinity,
): RatingPoint[] {
  const points = history.flatMap(({ date, ratings }) =>
    ratings.map((rating) => ({ date, rating })),
  );
  const [firstGame] = points;
  if (!firstGame) return [];
  return [{ date: firstGame.date, rating: startingRating }, ...points].slice(-(gameCount + 1));
}
