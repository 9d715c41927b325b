import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { getWeekday } from '../utils/calendar';
import type { SessionSettings } from '../utils/sessionForm';

export interface Publication {
  /** In ascending order. */
  dates: [string, ...string[]];
  settings: SessionSettings;
  /** Set to repeat weekly from the first date, through a new template of this name. */
  weeklyTemplateName?: string;
}

/** Resolves to null when a weekly series has no session left to create. */
export function usePublishSessions(
  clubId: string,
): UseMutationResult<Schemas['CreatedSessions'] | null, Error, Publication> {
  const queryClient = useQueryClient();
  const params = { path: { clubId } };

  async function publishSessions({
    dates,
    settings,
    weeklyTemplateName,
  }: Publication): Promise<Schemas['CreatedSessions'] | null> {
    const [date, ...additionalDates] = dates;
    if (weeklyTemplateName === undefined) {
      const body = { ...settings, date, additionalDates };
      return unwrap(api.POST('/api/v1/clubs/{clubId}/sessions', { params, body }));
    }
    const body = {
      name: weeklyTemplateName,
      weekday: getWeekday(date),
      repeatWeekly: true,
      startDate: date,
      settings,
    };
    const saved = await unwrap(api.POST('/api/v1/clubs/{clubId}/templates', { params, body }));
    return saved.createdSessions;
  }

  return useMutation({
    mutationFn: publishSessions,
    // Also after a failure: a request whose response was lost may have created the sessions.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
