import { useState } from 'react';

import { getOpposingTeam, isSameScore, type Score, type Team } from '../utils/score';

const INITIAL_SCORE: Score = { a: 0, b: 0 };

interface Draft {
  score: Score;
  /** The saved score when typing began. */
  baseScore: Score | null;
}

interface ScoreDraft {
  score: Score;
  /** The team whose points the number grid sets. */
  activeTeam: Team;
  isDirty: boolean;
  /** A different score that another phone saved after typing began. */
  conflictingScore: Score | null;
  selectTeam: (team: Team) => void;
  setPoints: (team: Team, points: number) => void;
  /** Sets the active team's points. The first number also moves on to the other team. */
  pickPoints: (points: number) => void;
  reset: () => void;
}

/** Follows `savedScore` until the user changes a number, and from then on only the user. */
export function useScoreDraft(savedScore: Score | null): ScoreDraft {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [activeTeam, setActiveTeam] = useState<Team>('a');
  const score = draft?.score ?? savedScore ?? INITIAL_SCORE;
  const isDirty = !isSameScore(score, savedScore ?? INITIAL_SCORE);

  function setPoints(team: Team, points: number): void {
    setDraft({
      score: { ...score, [team]: points },
      baseScore: draft ? draft.baseScore : savedScore,
    });
    setActiveTeam(team);
  }

  function pickPoints(points: number): void {
    setPoints(activeTeam, points);
    if (!draft) setActiveTeam(getOpposingTeam(activeTeam));
  }

  return {
    score,
    activeTeam,
    isDirty,
    conflictingScore:
      draft && isDirty && !isSameScore(draft.baseScore, savedScore) ? savedScore : null,
    selectTeam: setActiveTeam,
    setPoints,
    pickPoints,
    reset: () => setDraft(null),
  };
}
