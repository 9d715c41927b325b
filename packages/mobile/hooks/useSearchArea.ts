import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Coordinates, PositionResult } from '../adapters/location';
import { useAdapters } from '../contexts/AdaptersContext';
import { showErrorToast } from '../utils/toast';

export type SearchArea = Coordinates | { prefecture: string };

export interface SearchAreaState {
  /** Null until the user has shared a position or chosen a prefecture. */
  area: SearchArea | null;
  isLocating: boolean;
  locationFailure: 'denied' | 'unavailable' | null;
  searchNearby: () => void;
  searchPrefecture: (prefecture: string) => void;
}

const POSITION_QUERY_KEY = ['me', 'position'];
const POSITION_STALE_TIME_MS = 5 * 60_000;

/** Rounds to about 100 m, so that the jitter of a stationary phone does not start a new search. */
function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(3)), longitude: Number(longitude.toFixed(3)) };
}

/** Uses the position at once if it is already permitted; only `searchNearby` prompts for it. */
export function useSearchArea(): SearchAreaState {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const [prefecture, setPrefecture] = useState<string | null>(null);

  const position = useQuery<PositionResult | null>({
    queryKey: POSITION_QUERY_KEY,
    queryFn: async () => ((await location.hasPermission()) ? location.requestPosition() : null),
    networkMode: 'always',
    // Without a position, each return from the system settings checks the permission again.
    staleTime: ({ state }) => (state.data?.status === 'located' ? POSITION_STALE_TIME_MS : 0),
    meta: { isPersisted: false },
  });
  const prompt = useMutation({
    mutationFn: () => location.requestPosition(),
    onSuccess(result) {
      queryClient.setQueryData(POSITION_QUERY_KEY, result);
      if (result.status === 'located') setPrefecture(null);
    },
    onError: showErrorToast,
  });

  const coordinates =
    position.data?.status === 'located' ? roundCoordinates(position.data.coordinates) : null;
  const status = (position.data ?? prompt.data)?.status;
  const isFailureRelevant = prefecture === null || prompt.isSuccess;

  return {
    area: prefecture === null ? coordinates : { prefecture },
    isLocating: position.isLoading || prompt.isPending,
    locationFailure:
      isFailureRelevant && status !== undefined && status !== 'located' ? status : null,
    searchNearby: () => prompt.mutate(),
    searchPrefecture(selectedPrefecture) {
      prompt.reset();
      setPrefecture(selectedPrefecture);
    },
  };
}
