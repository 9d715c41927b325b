import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PositionResult } from '../adapters/location';
import { useAdapters } from '../contexts/AdaptersContext';
import { searchPrefectures } from '../utils/prefectures';
import { showErrorToast } from '../utils/toast';

type LocatedArea = PositionResult & { prefecture: string | null };

/** Reads the device's position and, if the system geocoder knows it, its prefecture key. */
export function useLocateArea(): UseMutationResult<LocatedArea, Error, void> {
  const { location } = useAdapters();

  return useMutation({
    mutationFn: async () => {
      const result = await location.requestPosition();
      const regionName =
        result.status === 'located' ? await location.findRegionName(result.coordinates) : null;
      const [prefecture] = regionName ? searchPrefectures(regionName) : [];
      return { ...result, prefecture: prefecture?.key ?? null };
    },
    onError: (error) => showErrorToast(error),
  });
}
