import type { Schemas } from '../services/api/types';

export function isOrganiser(role: Schemas['MemberRole']): boolean {
  return role === 'owner' || role === 'admin';
}
