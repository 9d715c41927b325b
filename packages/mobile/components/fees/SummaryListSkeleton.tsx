import type { ReactElement } from 'react';

import { Skeleton, SkeletonList } from '../ui/Skeleton';

interface SummaryListSkeletonProps {
  summaryHeight: number;
}

/** Stands in for a summary card above a list of people. */
export function SummaryListSkeleton({ summaryHeight }: SummaryListSkeletonProps): ReactElement {
  return (
    <>
      <Skeleton shape="card" height={summaryHeight} />
      <SkeletonList />
    </>
  );
}
