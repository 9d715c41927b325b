import type { UseMutationResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { getWeekday } from '../utils/calendar';
import type { SessionSettings } from '../utils/sessionForm';
import { useInvalidatingMutation } from './useInvalidatingMutation';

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
  const params = { path: { clubId } };

  return useInvalidatingMutation(async ({ dates, settings, weeklyTemplateName }: Publication) => {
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
  });
}
