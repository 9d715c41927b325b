import type { Schemas } from '../services/api/types';

export interface MemberFormValues {
  displayName: string;
  gender: Schemas['Gender'];
  startingRating: string;
}
