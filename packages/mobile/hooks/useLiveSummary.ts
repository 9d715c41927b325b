import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLiveSession } from './useLiveSession';
import { useSession, type SessionDetail } from './useSession';
import { SESSION_LISTS_KEY, type SessionSummary } from './useSessionLists';

function differsFromSummary(detail: SessionDetail, summary: SessionSummary): boolean {
  const fields = Object.keys(summary) as (keyof SessionSummary)[];
  return fields.some((field) => JSON.stringify(detail[field]) !== JSON.stringify(summary[field]));
}

/** Follows a listed session live, refetches the lists when it changes, and returns its detail. */
export function useLiveSummary(summary: SessionSummary): SessionDetail | undefined {
  const queryClient = useQueryClient();
  const { data: detail } = useSession(summary.id);
  useLiveSession(summary.id);

  useEffect(() => {
    if (detail && differsFromSummary(detail, summary)) {
      void queryClient.invalidateQueries({ queryKey: SESSION_LISTS_KEY });
    }
  }, [detail, summary, queryClient]);

  return detail;
}
