import type { ReactElement } from 'react';

import { Skeleton, SkeletonList } from '../ui/Skeleton';

const CARD_HEIGHT = 168;

export function ProfileSkeleton(): ReactElement {
  return (
    <>
      <Skeleton shape="card" height={CARD_HEIGHT} />
      <SkeletonList rowCount={4} />
    </>
  );
}
