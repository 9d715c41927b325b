import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { MEDAL_ROW_LENGTH } from './MedalGrid';

export function MedalRowSkeleton(): ReactElement {
  return (
    <Card>
      <Row justify="space-around">
        {Array.from({ length: MEDAL_ROW_LENGTH }, (_, index) => (
          <Column key={index} gap="sm" align="center">
            <Skeleton shape="circle" height={56} />
            <Skeleton width={48} height={10} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
