import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import type { SearchArea } from './useSearchArea';

export function useListings(area: SearchArea): UseQueryResult<Schemas['ListingSearchResult']> {
  return useQuery({
    queryKey: ['me', 'listings', area],
    queryFn: () => unwrap(api.POST('/api/v1/listings/search', { body: area })),
    // The key holds the user's position, which is never written to disk.
    meta: { isPersisted: false },
  });
}
