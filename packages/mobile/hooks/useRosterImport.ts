import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export function usePreviewRoster(
  clubId: string,
): UseMutationResult<Schemas['RosterPreview'], Error, string> {
  return useMutation({
    mutationFn: (text: string) =>
      unwrap(
        api.POST('/api/v1/clubs/{clubId}/roster-imports/preview', {
          params: { path: { clubId } },
          body: { text },
        }),
      ),
  });
}

export function useImportRoster(
  clubId: string,
): UseMutationResult<Schemas['RosterImport'], Error, Schemas['NewMember'][]> {
  return useInvalidatingMutation((members) =>
    unwrap(
      api.POST('/api/v1/clubs/{clubId}/roster-imports', {
        params: { path: { clubId } },
        body: { members },
      }),
    ),
  );
}
