import type { ReactElement } from 'react';

import { MedalRowSkeleton } from '../titles/MedalRowSkeleton';
import { SkeletonList } from '../ui/Skeleton';

/** The titles and the recent games, which the profile and a member's card share. */
export function ProfileSkeleton(): ReactElement {
  return (
    <>
      <MedalRowSkeleton />
      <SkeletonList rowCount={4} />
    </>
  );
}
