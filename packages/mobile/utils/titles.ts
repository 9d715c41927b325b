import catalogue from '@hanewa/shared/titles.json';

import { medals, type TitleKey } from '../constants/medals';
import type { Schemas } from '../services/api/types';

export interface TitleEntry {
  key: TitleKey;
  threshold: number;
  value: number;
  earnedAt: string | null;
}

export interface TitleGroups {
  /** Newest first. */
  earned: TitleEntry[];
  /** Closest to its threshold first; on a tie, the lowest threshold. */
  inProgress: TitleEntry[];
  hiddenCount: number;
}

export const TITLE_COUNT = catalogue.length;

/** False for a key that a newer server knows and this version of the app does not. */
export function isTitleKey(key: string): key is TitleKey {
  return key in medals;
}

export function groupTitles(statuses: Schemas['TitleStatus'][]): TitleGroups {
  const groups: TitleGroups = { earned: [], inProgress: [], hiddenCount: 0 };
  for (const { key, threshold, hidden } of catalogue) {
    if (!isTitleKey(key)) continue;
    const status = statuses.find((candidate) => candidate.key === key);
    const entry = { key, threshold, value: status?.value ?? 0, earnedAt: status?.earnedAt ?? null };
    if (entry.earnedAt) groups.earned.push(entry);
    else if (hidden) groups.hiddenCount += 1;
    else groups.inProgress.push(entry);
  }
  groups.earned.sort((a, b) => Date.parse(b.earnedAt ?? '') - Date.parse(a.earnedAt ?? ''));
  groups.inProgress.sort(
    (a, b) => b.value / b.threshold - a.value / a.threshold || a.threshold - b.threshold,
  );
  return groups;
}
