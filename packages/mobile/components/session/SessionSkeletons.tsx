import type { ReactElement } from 'react';

import { layout } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonList, TileRowSkeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

/** A card with a title, a time and a venue over a row of buttons. */
export function SessionCardSkeleton({ buttonCount = 3 }: { buttonCount?: number }): ReactElement {
  return (
    <Card>
      <Column gap="sm">
        <Skeleton width="40%" height={16} />
        <Skeleton width="55%" height={26} />
        <Skeleton width="45%" height={14} />
      </Column>
      <TileRowSkeleton tileCount={buttonCount} height={layout.touchTarget} />
    </Card>
  );
}

export function SessionDetailSkeleton({ hasInfoCard }: { hasInfoCard: boolean }): ReactElement {
  return (
    <>
      {hasInfoCard && (
        <Card>
          <Skeleton width="55%" height={28} />
          <Skeleton width="45%" height={14} />
          <TileRowSkeleton tileCount={3} height={60} />
          <TileRowSkeleton tileCount={3} height={layout.touchTarget} />
        </Card>
      )}
      <Skeleton shape="card" height={layout.touchTarget} />
      <SkeletonList rowCount={4} />
    </>
  );
}
