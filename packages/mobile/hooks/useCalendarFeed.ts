import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';

const FEED_PATH = '/api/v1/me/calendar-feed';
const FEED_QUERY_KEY = ['me', 'calendarFeed'];

export function useCalendarFeed(): UseQueryResult<Schemas['CalendarFeedStatus']> {
  return useQuery({ queryKey: FEED_QUERY_KEY, queryFn: () => unwrap(api.GET(FEED_PATH)) });
}

function useFeedMutation<Data>(
  mutationFn: () => Promise<Data>,
): UseMutationResult<Data, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FEED_QUERY_KEY }),
  });
}

export function useIssueCalendarFeed(): UseMutationResult<
  Schemas['CalendarFeedLink'],
  Error,
  void
> {
  return useFeedMutation(() => unwrap(api.POST(FEED_PATH)));
}

export function useRevokeCalendarFeed(): UseMutationResult<unknown, Error, void> {
  return useFeedMutation(() => unwrap(api.DELETE(FEED_PATH)));
}
