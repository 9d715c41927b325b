import type { ReactElement } from 'react';

import { Skeleton, SkeletonList } from '../ui/Skeleton';

export function ChargeListSkeleton(): ReactElement {
  return (
    <>
      <Skeleton shape="card" height={220} />
      <SkeletonList />
    </>
  );
}
