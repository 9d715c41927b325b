import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export type SessionTemplate = Schemas['SessionTemplate'];

export function useTemplates(clubId: string): UseQueryResult<SessionTemplate[]> {
  return useQuery({
    queryKey: ['clubs', clubId, 'templates'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/clubs/{clubId}/templates', { params: { path: { clubId } } })),
  });
}

/** Creates a template when `templateId` is undefined. */
export function useSaveTemplate(
  clubId: string,
  templateId: string | undefined,
): UseMutationResult<Schemas['SavedTemplate'], Error, Schemas['SaveTemplateRequest']> {
  return useInvalidatingMutation((body) =>
    unwrap(
      templateId === undefined
        ? api.POST('/api/v1/clubs/{clubId}/templates', { params: { path: { clubId } }, body })
        : api.PUT('/api/v1/clubs/{clubId}/templates/{templateId}', {
            params: { path: { clubId, templateId } },
            body,
          }),
    ),
  );
}

export function useDeleteTemplate(clubId: string): UseMutationResult<unknown, Error, string> {
  return useInvalidatingMutation((templateId) =>
    unwrap(
      api.DELETE('/api/v1/clubs/{clubId}/templates/{templateId}', {
        params: { path: { clubId, templateId } },
      }),
    ),
  );
}
