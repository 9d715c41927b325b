import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { ME_QUERY_KEY } from './useMe';

export type InboxItem = Schemas['InboxItem'];

/**
 * Loads the inbox and marks it as read on the server. The returned items keep their unread mark
 * until the next refetch, so that the user sees which ones are new.
 */
export function useInbox(): UseQueryResult<InboxItem[]> {
  const queryClient = useQueryClient();
  const inbox = useQuery({
    queryKey: ['me', 'notifications'],
    queryFn: async () => (await unwrap(api.GET('/api/v1/me/notifications'))).items,
    staleTime: 0,
  });
  // After a failure the items stay unread, and the next visit marks them.
  const { mutate: markInboxRead } = useMutation({
    mutationFn: () => unwrap(api.POST('/api/v1/me/notifications/read')),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }),
  });

  const hasFreshUnreadItems =
    inbox.isSuccess && inbox.fetchStatus === 'idle' && inbox.data.some((item) => !item.isRead);
  useEffect(() => {
    if (hasFreshUnreadItems) markInboxRead();
  }, [hasFreshUnreadItems, markInboxRead]);

  return inbox;
}
