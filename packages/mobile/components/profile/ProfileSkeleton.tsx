import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const MEDAL_COUNT = 4;

/** The titles and the recent games, which the profile and a member's card share. */
export function ProfileSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Row justify="space-around">
          {Array.from({ length: MEDAL_COUNT }, (_, index) => (
            <Column key={index} gap="sm" align="center">
              <Skeleton shape="circle" height={56} />
              <Skeleton width={48} height={10} />
            </Column>
          ))}
        </Row>
      </Card>
      <SkeletonList rowCount={4} />
    </>
  );
}
