import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import type { MemberPath } from './useMembers';
import { useInvalidatingMutation } from './useInvalidatingMutation';

const REPLY_LINKS_PATH = '/api/v1/clubs/{clubId}/members/{membershipId}/reply-links';

export function useReplyLinkStatus(
  path: MemberPath,
  enabled: boolean,
): UseQueryResult<Schemas['ReplyLinkStatus']> {
  return useQuery({
    queryKey: ['clubs', path.clubId, 'replyLinks', path.membershipId],
    queryFn: () => unwrap(api.GET(REPLY_LINKS_PATH, { params: { path } })),
    enabled,
  });
}

export function useCreateReplyLink(
  path: MemberPath,
): UseMutationResult<Schemas['ReplyLink'], Error, void> {
  return useInvalidatingMutation(() => unwrap(api.POST(REPLY_LINKS_PATH, { params: { path } })));
}

export function useRevokeReplyLinks(path: MemberPath): UseMutationResult<unknown, Error, void> {
  return useInvalidatingMutation(() => unwrap(api.DELETE(REPLY_LINKS_PATH, { params: { path } })));
}
